import { stripLeadingZeros, toSearchKey } from './text';

/** Returns the `items` whose name contains `query`: exact matches first, then prefix matches. */
export function searchByName<T>(items: T[], query: string, getName: (item: T) => string): T[] {
  const queryKey = stripLeadingZeros(toSearchKey(query));
  if (queryKey === '') {
    return items;
  }
  const exactMatches: T[] = [];
  const prefixMatches: T[] = [];
  const otherMatches: T[] = [];
  for (const item of items) {
    const nameKey = stripLeadingZeros(toSearchKey(getName(item)));
    if (nameKey === queryKey) {
      exactMatches.push(item);
    } else if (nameKey.startsWith(queryKey)) {
      prefixMatches.push(item);
    } else if (nameKey.includes(queryKey)) {
      otherMatches.push(item);
    }
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}

/** Joins the parts of an accessible name, skipping absent ones. */
export function joinLabel(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

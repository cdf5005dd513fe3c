/** The stored seller colors by name, in order of assignment. */
export const SELLER_COLORS = {
  blue: '#2563EB',
  red: '#DC2626',
  yellow: '#FACC15',
  violet: '#7C3AED',
  teal: '#2DD4BF',
  orange: '#FB923C',
  pink: '#F472B6',
  green: '#15803D',
  sky: '#7DD3FC',
  brown: '#92400E',
  lime: '#A3E635',
  slate: '#64748B',
} as const;

export type SellerColorName = keyof typeof SELLER_COLORS;

export const SELLER_COLOR_NAMES = Object.keys(SELLER_COLORS) as SellerColorName[];

/** Returns the color that the fewest `sellers` have; ties go to the earlier palette entry. */
export function getLeastUsedColor(sellers: { color: string }[]): string {
  const useCounts: Record<string, number> = {};
  for (const { color } of sellers) {
    useCounts[color] = (useCounts[color] ?? 0) + 1;
  }
  return Object.values(SELLER_COLORS).reduce((leastUsed, color) =>
    (useCounts[color] ?? 0) < (useCounts[leastUsed] ?? 0) ? color : leastUsed,
  );
}

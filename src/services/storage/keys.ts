/** The storage keys of format version 1; see docs/storage-format.md. Numbers start at 1. */
export const keys = {
  formatVersion: 'formatVersion',
  carts: 'carts',
  settings: 'settings',
  event: (eventNumber: number) => `event:${eventNumber}`,
  summary: (eventId: string) => `summary:${eventId}`,
  sellers: (eventId: string) => `sellers:${eventId}`,
  quickItems: (eventId: string) => `quickItems:${eventId}`,
  cashCounts: (eventId: string) => `cashCounts:${eventId}`,
  sale: (eventId: string, saleNumber: number) => `sale:${eventId}:${saleNumber}`,
  payout: (eventId: string, payoutNumber: number) => `payout:${eventId}:${payoutNumber}`,
};

export const FORMAT_VERSION = 1;

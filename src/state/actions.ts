import { createAction } from '@reduxjs/toolkit';
import type { SaleChange } from '../domain/summary';
import type { EventSummary } from '../domain/types';
import type { Catalog, EventDetails } from '../services/storage/repository';
import type { LoadedSales } from '../services/storage/saleRecords';

// Actions that several slices handle. A record action is dispatched only after its write succeeded.

export const catalogLoaded = createAction<Catalog>('catalogLoaded');

export const eventOpened = createAction<{ eventId: string }>('eventOpened');

export const eventLoaded = createAction<{ details: EventDetails } & LoadedSales>('eventLoaded');

export const eventDeleted = createAction<{ eventId: string }>('eventDeleted');

export const saleChanged = createAction<{
  eventId: string;
  change: SaleChange;
  summary: EventSummary;
}>('saleChanged');

import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_DAY_TOTAL } from '../../domain/dayTotals';
import { sortSellers } from '../../domain/sellers';
import type { Ledger } from '../../domain/settlement';
import type { LocalDate, SellersById } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { selectEventOverview } from './events';

// These selectors throw when no event is open. `OpenEventGate` renders their callers only when
// one has loaded.

export const selectOpenOverview = (state: RootState) =>
  selectEventOverview(state, state.openEvent.eventId);

export const selectEvent = (state: RootState) => selectOpenOverview(state).event;
export const selectCurrency = (state: RootState) => selectEvent(state).currency;
export const selectQuickItems = (state: RootState) => state.openEvent.quickItems;
export const selectSales = (state: RootState) => state.sales.list;

/** All sellers in display order, hidden ones included. */
export const selectSellers = createSelector(
  [(state: RootState) => selectOpenOverview(state).sellers],
  sortSellers,
);

export const selectVisibleSellers = createSelector([selectSellers], sellers =>
  sellers.filter(seller => !seller.hidden),
);

export const selectSellersById = createSelector(
  [selectSellers],
  (sellers): SellersById => new Map(sellers.map(seller => [seller.id, seller])),
);

export const selectSale = (state: RootState, saleId: string) =>
  selectSales(state).find(sale => sale.id === saleId);

export const selectDayTotal = (state: RootState, date: LocalDate) =>
  state.sales.dayTotals[date] ?? EMPTY_DAY_TOTAL;

/** The days with sales, earliest first. */
export const selectSaleDates = createSelector(
  [(state: RootState) => state.sales.dayTotals],
  dayTotals => Object.keys(dayTotals).sort(),
);

export const selectCashCount = (state: RootState, date: LocalDate) =>
  state.openEvent.cashCounts.find(cashCount => cashCount.date === date);

export const selectLedger = createSelector(
  [
    selectEvent,
    selectSellers,
    (state: RootState) => selectOpenOverview(state).summary.earningsBySellerId,
    (state: RootState) => state.openEvent.payouts,
  ],
  (event, sellers, earningsBySellerId, payouts): Ledger => ({
    event,
    sellers,
    earningsBySellerId,
    payouts,
  }),
);

/** The number of sales and payouts that are missing from the totals. */
export const selectUnreadableRecordCount = ({ openEvent }: RootState) =>
  openEvent.unreadableSaleCount + openEvent.unreadablePayoutCount;

import type { UnknownAction } from '@reduxjs/toolkit';
import { applyChangeToDayTotals, calculateDayTotals, type DayTotals } from '../../domain/dayTotals';
import type { SaleChange } from '../../domain/summary';
import type { Sale } from '../../domain/types';
import { eventDeleted, eventLoaded, eventOpened, saleChanged } from '../actions';

interface SalesState {
  eventId: string | null;
  /** The open event's sales, in number order. */
  list: Sale[];
  dayTotals: DayTotals;
}

const initialState: SalesState = { eventId: null, list: [], dayTotals: {} };

function applyChangeToList(sales: Sale[], { removed, added }: SaleChange): Sale[] {
  if (!added) {
    return sales.filter(sale => sale.id !== removed?.id);
  }
  return removed ? sales.map(sale => (sale.id === removed.id ? added : sale)) : sales.concat(added);
}

/** A plain reducer: with `createSlice`, Immer would visit every sale on each change. */
export function salesReducer(state = initialState, action: UnknownAction): SalesState {
  if (eventOpened.match(action)) {
    return { ...initialState, eventId: action.payload.eventId };
  }
  if (eventLoaded.match(action)) {
    const { sales } = action.payload;
    return { ...state, list: sales, dayTotals: calculateDayTotals(sales) };
  }
  if (saleChanged.match(action) && action.payload.eventId === state.eventId) {
    const { change } = action.payload;
    return {
      ...state,
      list: applyChangeToList(state.list, change),
      dayTotals: applyChangeToDayTotals(state.dayTotals, change),
    };
  }
  if (eventDeleted.match(action) && action.payload.eventId === state.eventId) {
    return initialState;
  }
  return state;
}

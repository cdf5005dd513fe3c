import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cart } from '../../domain/types';

interface SaleEntryState {
  /** The lines of the sale that is being edited; never stored. */
  draft: Cart | null;
  /** The checkout cart is locked while this is above 0. */
  pendingSaleCount: number;
}

const initialState: SaleEntryState = { draft: null, pendingSaleCount: 0 };

export const saleEntrySlice = createSlice({
  name: 'saleEntry',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<Cart>) {
      state.draft = action.payload;
    },
    saleSubmitted(state) {
      state.pendingSaleCount += 1;
    },
    saleSettled(state) {
      state.pendingSaleCount -= 1;
    },
  },
});

export const { draftChanged, saleSubmitted, saleSettled } = saleEntrySlice.actions;

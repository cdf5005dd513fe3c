import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cart } from '../../domain/types';

interface SaleEntryState {
  /** The lines of the sale that is being edited; never stored. */
  draft: Cart | null;
  /** The checkout cart is locked while this is above 0. */
  pendingSaleCount: number;
  /** The seller whose deletion is being written; carts refuse new lines for them. */
  deletingSellerId: string | null;
}

const initialState: SaleEntryState = { draft: null, pendingSaleCount: 0, deletingSellerId: null };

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
    deletingSellerChanged(state, action: PayloadAction<string | null>) {
      state.deletingSellerId = action.payload;
    },
  },
});

export const { draftChanged, saleSubmitted, saleSettled, deletingSellerChanged } =
  saleEntrySlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cart } from '../../domain/types';
import { eventDeleted } from '../actions';

interface CartsState {
  byEventId: Record<string, Cart>;
}

const initialState: CartsState = { byEventId: {} };

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    cartChanged(state, { payload }: PayloadAction<{ eventId: string; cart: Cart }>) {
      state.byEventId[payload.eventId] = payload.cart;
    },
    cartDiscarded(state, { payload }: PayloadAction<{ eventId: string }>) {
      delete state.byEventId[payload.eventId];
    },
  },
  extraReducers: builder =>
    builder.addCase(eventDeleted, (state, { payload }) => {
      delete state.byEventId[payload.eventId];
    }),
});

export const { cartChanged, cartDiscarded } = cartsSlice.actions;

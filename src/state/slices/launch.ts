import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { catalogLoaded } from '../actions';

export type LaunchStatus = 'loading' | 'ready' | 'failed' | 'newerFormat';

interface LaunchState {
  status: LaunchStatus;
  /** True while a launch is running and after one has succeeded. */
  isStarted: boolean;
  unreadableEventCount: number;
  isCartLost: boolean;
}

const initialState: LaunchState = {
  status: 'loading',
  isStarted: false,
  unreadableEventCount: 0,
  isCartLost: false,
};

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
      state.status = action.payload;
      state.isStarted = action.payload === 'loading' || action.payload === 'ready';
    },
    cartLost(state) {
      state.isCartLost = true;
    },
    cartLossDismissed(state) {
      state.isCartLost = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(catalogLoaded, (state, action) => {
      state.unreadableEventCount = action.payload.unreadableEventCount;
    }),
});

export const { launchStatusChanged, cartLost, cartLossDismissed } = launchSlice.actions;

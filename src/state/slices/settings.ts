import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../domain/types';
import { eventDeleted, eventOpened } from '../actions';

const initialState: Settings = {
  language: 'system',
  appearance: 'system',
  haptics: true,
  lastEventId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      return { ...state, ...action.payload };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventOpened, (state, { payload }) => {
        state.lastEventId = payload.eventId;
      })
      .addCase(eventDeleted, (state, { payload }) => {
        if (state.lastEventId === payload.eventId) {
          state.lastEventId = null;
        }
      }),
});

export const { settingsChanged } = settingsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EventDetails } from '../../services/storage/repository';
import { eventDeleted, eventLoaded, eventOpened } from '../actions';

interface OpenEventState extends EventDetails {
  eventId: string | null;
  status: 'closed' | 'loading' | 'ready' | 'failed';
  unreadableSaleCount: number;
}

const initialState: OpenEventState = {
  eventId: null,
  status: 'closed',
  quickItems: [],
  cashCounts: [],
  payouts: [],
  unreadablePayoutCount: 0,
  unreadableSaleCount: 0,
  hasUnreadableList: false,
};

export const openEventSlice = createSlice({
  name: 'openEvent',
  initialState,
  reducers: {
    eventLoadFailed(state) {
      state.status = 'failed';
    },
    eventDetailsSaved(
      state,
      { payload }: PayloadAction<{ eventId: string } & Partial<EventDetails>>,
    ) {
      return state.eventId === payload.eventId ? { ...state, ...payload } : state;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(eventOpened, (_state, { payload }) => ({
        ...initialState,
        eventId: payload.eventId,
        status: 'loading',
      }))
      .addCase(eventLoaded, (state, { payload }) => ({
        ...payload.details,
        eventId: state.eventId,
        status: 'ready',
        unreadableSaleCount: payload.unreadableSaleCount,
      }))
      .addCase(eventDeleted, (state, { payload }) =>
        state.eventId === payload.eventId ? initialState : state,
      ),
});

export const { eventLoadFailed, eventDetailsSaved } = openEventSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SalesEvent, Seller } from '../../domain/types';
import type { EventOverview } from '../../services/storage/repository';
import { catalogLoaded, eventDeleted, saleChanged } from '../actions';

/** The overview of every event, by event ID. */
const initialState: Record<string, EventOverview> = {};

export const eventsSlice = createSlice({
  name: 'events',
  initialState,
  reducers: {
    eventCreated(state, { payload }: PayloadAction<EventOverview>) {
      state[payload.event.id] = payload;
    },
    eventUpdated(state, { payload }: PayloadAction<SalesEvent>) {
      const overview = state[payload.id];
      if (overview) {
        overview.event = payload;
      }
    },
    sellersSaved(state, { payload }: PayloadAction<{ eventId: string; sellers: Seller[] }>) {
      const overview = state[payload.eventId];
      if (overview) {
        overview.sellers = payload.sellers;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(catalogLoaded, (_state, { payload }) =>
        Object.fromEntries(payload.overviews.map(overview => [overview.event.id, overview])),
      )
      .addCase(eventDeleted, (state, { payload }) => {
        delete state[payload.eventId];
      })
      .addCase(saleChanged, (state, { payload }) => {
        const overview = state[payload.eventId];
        if (overview) {
          overview.summary = payload.summary;
        }
      }),
});

export const { eventCreated, eventUpdated, sellersSaved } = eventsSlice.actions;

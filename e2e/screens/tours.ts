// Together, these tours reach every screen, sheet and dialog in each of its states.
import { visitEvents, visitFailures, visitFirstLaunch } from './eventTours';
import { visitExtremes, visitLargeEvent } from './limitTours';
import { visitCheckout, visitHistory, visitSetup, visitSettlement } from './saleDayTours';

export const TOURS = {
  'first-launch': visitFirstLaunch,
  events: visitEvents,
  failures: visitFailures,
  checkout: visitCheckout,
  setup: visitSetup,
  history: visitHistory,
  settlement: visitSettlement,
  large: visitLargeEvent,
  extremes: visitExtremes,
};

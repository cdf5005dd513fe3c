// Together, these flows reach every screen, sheet and dialog, except the render error screen.
import { runEventsFlow, runFailuresFlow, runFirstLaunchFlow } from './eventFlows';
import { runExtremesFlow, runLargeEventFlow } from './limitFlows';
import { runCheckoutFlow, runHistoryFlow, runSetupFlow, runSettlementFlow } from './saleDayFlows';

export const SCREEN_FLOWS = {
  'first-launch': runFirstLaunchFlow,
  events: runEventsFlow,
  failures: runFailuresFlow,
  checkout: runCheckoutFlow,
  setup: runSetupFlow,
  history: runHistoryFlow,
  settlement: runSettlementFlow,
  large: runLargeEventFlow,
  extremes: runExtremesFlow,
};

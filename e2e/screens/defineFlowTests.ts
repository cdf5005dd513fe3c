import { test, type Page } from '@playwright/test';
import { separateClicks } from '../support/separateClicks';
import { SCREEN_FLOWS } from './flows';
import { VARIANTS } from './variants';
import { ScreenDriver } from './ScreenDriver';

const FLOW_TIMEOUT_MS = 300_000;

interface FlowTests {
  variantNames: string[];
  getTitle(flowName: string): string;
  /** Runs in each state of each flow. `stateName` is unique within a variant. */
  onState(page: Page, stateName: string, variantName: string): Promise<void>;
}

/** Defines one test for each flow in each of the variants. */
export function defineFlowTests({ variantNames, getTitle, onState }: FlowTests) {
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    test.describe(variantName, () => {
      test.use(variant.options);
      for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
        test(getTitle(flowName), async ({ page }) => {
          test.setTimeout(FLOW_TIMEOUT_MS);
          await separateClicks(page);
          await runFlow(
            new ScreenDriver(page, variant, name =>
              onState(page, `${flowName}-${name}`, variantName),
            ),
          );
        });
      }
    });
  }
}

import { test, type Page } from '@playwright/test';
import { TOURS } from './tours';
import { VARIANTS } from './variants';
import { Visitor } from './Visitor';

const TOUR_TIMEOUT_MS = 300_000;

interface TourTests {
  variantNames: string[];
  getTitle(tourName: string): string;
  /** Runs in each state of each tour. `stateName` is unique within a variant. */
  onState(page: Page, stateName: string, variantName: string): Promise<void>;
}

/** Defines one test for each tour in each of the variants. */
export function defineTourTests({ variantNames, getTitle, onState }: TourTests) {
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    test.describe(variantName, () => {
      test.use(variant.options);
      for (const [tourName, visit] of Object.entries(TOURS)) {
        test(getTitle(tourName), async ({ page }) => {
          test.setTimeout(TOUR_TIMEOUT_MS);
          await visit(
            new Visitor(page, variant, name => onState(page, `${tourName}-${name}`, variantName)),
          );
        });
      }
    });
  }
}

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { defineFlowTests } from './screens/defineFlowTests';

/** Rules about web documents and keyboard focus, which have no counterpart in a phone app. */
const WEB_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

defineFlowTests({
  variantNames: ['light', 'dark'],
  getTitle: flowName =>
    `the ${flowName} flow meets the WCAG AA rules for contrast, names and roles`,
  async onState(page, stateName) {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .disableRules(WEB_ONLY_RULES)
      .analyze();
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
    expect.soft(problems, stateName).toEqual([]);
  },
});

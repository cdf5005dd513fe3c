// `npm run screenshots` writes every state in every variant to screenshots/.
import { defineFlowTests } from './screens/defineFlowTests';
import { VARIANTS } from './screens/variants';

defineFlowTests({
  variantNames: Object.keys(VARIANTS),
  getTitle: flowName => `captures the ${flowName} flow`,
  async onState(page, stateName, variantName) {
    await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
  },
});

// `npm run screenshots` writes every state in every variant to screenshots/.
import { defineTourTests } from './screens/defineTourTests';
import { VARIANTS } from './screens/variants';

defineTourTests({
  variantNames: Object.keys(VARIANTS),
  getTitle: tourName => `captures the ${tourName} tour`,
  async onState(page, stateName, variantName) {
    await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
  },
});

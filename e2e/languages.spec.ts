import de from '../src/i18n/locales/de.json';
import es from '../src/i18n/locales/es.json';
import fr from '../src/i18n/locales/fr.json';
import { downloadCsv } from './support/csv';
import { expect, test } from './support/fixtures';

const LANGUAGES = [
  { locale: 'es-ES', texts: es, me: 'Yo', savedToast: 'Venta guardada · cambio 10,50 €' },
  { locale: 'fr-FR', texts: fr, me: 'Moi', savedToast: 'Vente enregistrée · monnaie 10,50 €' },
  { locale: 'de-DE', texts: de, me: 'Ich', savedToast: 'Verkauf gespeichert · Rückgeld 10,50 €' },
];

const insertAmount = (template: string, amount: string) => template.replace('{{amount}}', amount);

for (const { locale, texts, me, savedToast } of LANGUAGES) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test('a new user runs a sale day in that language, in euros', async ({ app, page }) => {
      await test.step('create an event, a seller and a quick item', async () => {
        await app.launch();
        await app.pressButton(texts.events.create);
        await app.getTextField(texts.common.name).fill('Bazar');
        await app.pressButton(texts.common.save);
        await app.pressButton(texts.sellers.add);
        await app.getTextField(texts.common.name).fill('Zoë');
        await app.submitSheet(texts.common.save);
        await app.pressButton(texts.sellers.startSelling);
        await app.pressButton(texts.quickItems.add);
        await app.pressKeys('2');
        await app.getTextField(texts.quickItems.label).fill('Café');
        await app.submitSheet(texts.common.save);
      });

      await test.step('complete a sale, with a decimal comma', async () => {
        await app.pressButton(`Café, 2,00 €, ${me}`);
        await app.pressButton(texts.checkout.custom);
        await app.pressKeys('7,5');
        await app.pressButton('Zoë');
        await app.pressButton(insertAmount(texts.customItem.pay, '9,50 €'));
        await app.pressButton('20 €');
        await app.submitSheet(texts.payment.complete);
        await expect(app.getToast(savedToast)).toBeVisible();
      });

      await test.step('find the sale by its total', async () => {
        await app.openTab(texts.tabs.History);
        await app.getSearchField(texts.history.search).fill('9,50');
        await expect(app.getButton(/^Café, .*#1 .* 9,50\s€/)).toBeVisible();
      });

      await test.step('export it with a decimal point', async () => {
        await app.openTab(texts.tabs.Reports);
        await expect(app.getGroup(`${texts.reports.totalRevenue}, 9,50 €`)).toBeVisible();
        const { records } = await downloadCsv(app.getButton(texts.reports.export));
        expect(records).toMatchObject([
          { Seller: me, 'Line total': '2.00' },
          { Seller: 'Zoë', 'Line total': '7.50' },
        ]);
      });

      await test.step('pay the seller', async () => {
        await app.pressButton(texts.endOfDay.title);
        await app.pressButton(`${insertAmount(texts.payout.payOut, '7,50 €')}, Zoë`);
        await app.submitSheet(texts.payout.confirm);
        await expect(
          page.getByText(insertAmount(texts.cashCount.shouldBeThere, '2,00 €')),
        ).toBeVisible();
      });
    });
  });
}

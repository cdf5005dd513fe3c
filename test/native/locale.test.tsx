import { fakeLocalizeModule } from './fakeNativeModules';
import { nativeLocale } from '../../src/services/native/locale';

describe('nativeLocale', () => {
  it('returns the locales in order of preference', () => {
    fakeLocalizeModule.getLocales.mockReturnValueOnce([
      { languageCode: 'de', countryCode: 'CH', languageTag: 'de-CH', isRTL: false },
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false },
    ]);

    expect(nativeLocale.getLocales()).toEqual([
      { languageCode: 'de', regionCode: 'CH' },
      { languageCode: 'en', regionCode: 'GB' },
    ]);
  });

  it('restores the region code 419 for Latin American Spanish', () => {
    fakeLocalizeModule.getLocales.mockReturnValueOnce([
      { languageCode: 'es', countryCode: 'UN', languageTag: 'es-UN', isRTL: false },
    ]);

    expect(nativeLocale.getLocales()).toEqual([{ languageCode: 'es', regionCode: '419' }]);
  });

  it('returns the currencies in order of preference', () => {
    fakeLocalizeModule.getCurrencies.mockReturnValueOnce(['CHF', 'GBP']);

    expect(nativeLocale.getCurrencies()).toEqual(['CHF', 'GBP']);
  });
});

import { getCurrencies, getLocales } from 'react-native-localize';
import type { LocaleService } from '../types';

/**
 * react-native-localize reports Latin America (`es-419`) as `UN`, which `Intl` would format with
 * Spain's separators.
 */
function toRegionCode(countryCode: string): string {
  return countryCode === 'UN' ? '419' : countryCode;
}

export const nativeLocale: LocaleService = {
  getLocales: () =>
    getLocales().map(({ languageCode, countryCode }) => ({
      languageCode,
      regionCode: toRegionCode(countryCode),
    })),
  getCurrencies,
};

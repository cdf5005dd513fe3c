import { LANGUAGES, type Language, type Settings } from '../domain/types';
import type { DeviceLocale } from '../services/types';

export interface AppLocale {
  language: Language;
  /** BCP 47 tag for formatting, such as `de-CH`. */
  tag: string;
}

const isSupportedLanguage = (code: string): code is Language =>
  LANGUAGES.some(language => language === code);

/** Chooses the language, and adds the device's region when the device uses that language too. */
export function resolveLocale(
  setting: Settings['language'],
  deviceLocales: DeviceLocale[],
): AppLocale {
  const language =
    setting === 'system'
      ? (deviceLocales.map(locale => locale.languageCode).find(isSupportedLanguage) ?? 'en')
      : setting;
  const regionCode = deviceLocales.find(locale => locale.languageCode === language)?.regionCode;
  return { language, tag: regionCode ? `${language}-${regionCode}` : language };
}

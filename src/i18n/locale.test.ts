import { resolveLocale } from './locale';

const JAPANESE = { languageCode: 'ja', regionCode: 'JP' };
const MEXICAN_SPANISH = { languageCode: 'es', regionCode: 'MX' };
const SWISS_GERMAN = { languageCode: 'de', regionCode: 'CH' };

describe('with the system language', () => {
  it('uses the language and region of the device', () => {
    expect(resolveLocale('system', [MEXICAN_SPANISH])).toEqual({ language: 'es', tag: 'es-MX' });
  });

  it('uses the first supported device language', () => {
    expect(resolveLocale('system', [JAPANESE, SWISS_GERMAN, MEXICAN_SPANISH])).toEqual({
      language: 'de',
      tag: 'de-CH',
    });
  });

  it('falls back to English when no device language is supported', () => {
    expect(resolveLocale('system', [JAPANESE])).toEqual({ language: 'en', tag: 'en' });
  });

  it('falls back to English when the device reports no locale', () => {
    expect(resolveLocale('system', [])).toEqual({ language: 'en', tag: 'en' });
  });

  it('omits an empty region', () => {
    expect(resolveLocale('system', [{ languageCode: 'fr', regionCode: '' }])).toEqual({
      language: 'fr',
      tag: 'fr',
    });
  });
});

describe('with a chosen language', () => {
  it('keeps the region of the device locale with that language', () => {
    expect(resolveLocale('de', [MEXICAN_SPANISH, SWISS_GERMAN])).toEqual({
      language: 'de',
      tag: 'de-CH',
    });
  });

  it('omits the region when the device uses another language', () => {
    expect(resolveLocale('fr', [SWISS_GERMAN])).toEqual({ language: 'fr', tag: 'fr' });
  });
});

// Writes the currency tables: ISO 4217 decimals from dinero.js and localized names from CLDR.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import * as isoCurrencies from 'dinero.js/currencies';
import { format } from 'prettier';

const require = createRequire(import.meta.url);
const LANGUAGES = ['en', 'es', 'fr', 'de'];

// dinero.js models these in base 5; ISO 4217 gives them two decimals.
const DECIMAL_OVERRIDES = { MGA: 2, MRU: 2 };

// ISO 4217 fund codes are units of account without notes or coins.
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'XAD'];

// VED is the accounting code of the bolívar, which circulates as VES.
const EXCLUDED_CODES = [...FUND_CODES, 'VED'];

const currencies = Object.values(isoCurrencies).filter(
  ({ code }) => !EXCLUDED_CODES.includes(code),
);

const mapCurrencies = getValue =>
  Object.fromEntries(currencies.map(currency => [currency.code, getValue(currency)]));

function getCurrencyNames(language) {
  const cldr = require(`cldr-numbers-full/main/${language}/currencies.json`);
  const entries = cldr.main[language].numbers.currencies;
  return mapCurrencies(({ code }) => entries[code]?.displayName ?? code);
}

async function writeJson(path, value) {
  await writeFile(
    new URL(path, import.meta.url),
    await format(JSON.stringify(value), { parser: 'json' }),
  );
}

await writeJson(
  '../src/domain/currencyDecimals.json',
  mapCurrencies(({ code, exponent }) => DECIMAL_OVERRIDES[code] ?? exponent),
);
await writeJson(
  '../src/i18n/currencyNames.json',
  Object.fromEntries(LANGUAGES.map(language => [language, getCurrencyNames(language)])),
);

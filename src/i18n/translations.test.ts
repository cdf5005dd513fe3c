import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

interface MessageTree {
  [name: string]: string | MessageTree;
}

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Keys that the source builds in a template literal, such as `colors.${colorName}`. */
const TEMPLATE_KEY_PATTERNS = [
  /^(addSellers\.reasons|colors|statement\.status|tabs|validation)\./,
  /^(payout|return)\.(title|amount|before|confirm|saved|deleteTitle|deleteMessage)$/,
  /^endOfDay\.(paid|nothingOwed|differences\..+)$/,
  /^settings\.(light|dark)$/,
];

/** Returns one entry for each message, with a dotted key such as `counts.sales_one`. */
function flattenMessages(tree: MessageTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const removePluralSuffix = (key: string) => key.replace(PLURAL_SUFFIX, '');

function getBaseKeys(tree: MessageTree): string[] {
  return [...new Set(flattenMessages(tree).map(([key]) => removePluralSuffix(key)))].sort();
}

function getPluralKeys(tree: MessageTree): string[] {
  return flattenMessages(tree)
    .map(([key]) => key)
    .filter(key => PLURAL_SUFFIX.test(key))
    .sort();
}

function getPlaceholders(text: string): string[] {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

function readProductionSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => /\.tsx?$/.test(filePath) && !filePath.includes('.test.'))
    .map(filePath => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

describe.each(Object.entries({ es, fr, de }))('the %s translation', (_language, messages) => {
  it('has exactly the English keys', () => {
    expect(getBaseKeys(messages)).toEqual(getBaseKeys(en));
  });
});

describe.each(Object.entries({ en, es, fr, de }))('the %s messages', (language, messages) => {
  it('have exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const countedKeys = [...new Set(getPluralKeys(en).map(removePluralSuffix))];
    const expectedKeys = countedKeys.flatMap(key =>
      pluralCategories.map(category => `${key}_${category}`),
    );

    expect(getPluralKeys(messages)).toEqual(expectedKeys.sort());
  });

  it('have the placeholders of the English message', () => {
    const englishTexts = Object.fromEntries(flattenMessages(en));
    const mismatches = flattenMessages(messages).filter(([key, text]) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  it('are never blank', () => {
    expect(flattenMessages(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it('has a no-break space before French double punctuation and inside guillemets', () => {
  const missingNoBreakSpace = /[^\u00a0][:;?!%»]|«[^\u00a0]/;

  expect(flattenMessages(fr).filter(([, text]) => missingNoBreakSpace.test(text))).toEqual([]);
});

it('uses every English key in the source', () => {
  const source = readProductionSource();
  const unusedKeys = getBaseKeys(en)
    .filter(key => !source.includes(`'${key}'`))
    .filter(key => !TEMPLATE_KEY_PATTERNS.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

import { cleanText, toSearchKey, validateName } from './text';

it.each([
  ['trims and collapses white space', ' Big \n lamp\t', 'Big lamp'],
  ['composes accents', 'Zoe\u0308', 'Zo\u00EB'],
  ['removes zero-width spaces', 'La\u200Bmp', 'Lamp'],
])('cleanText %s', (_title, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

it.each([
  ['CAFÉ', 'cafe'],
  ['Straße', 'strasse'],
  ['Œuf', 'oeuf'],
  ['Kid’s', "kid's"],
])('gives %s the search key %s', (text, expected) => {
  expect(toSearchKey(text)).toBe(expected);
});

it('refuses a name of only white space', () => {
  expect(validateName(' \u200B ', 10)).toEqual({ code: 'nameRequired' });
});

it('counts an emoji as one character', () => {
  expect(validateName('🧸🧸', 2)).toBeNull();
});

import {
  applyKeypadKey,
  countUntypedCharacters,
  createAmountEntry,
  getEntryAmount,
} from './amountEntry';

function pressKeys(keys, decimals = 2, initialMinor = null) {
  return keys.reduce(
    (entry, key) => applyKeypadKey(entry, key, decimals),
    createAmountEntry(initialMinor, decimals),
  );
}

it.each([
  ['takes whole units first', ['5'], 2, 500],
  ['reads one fraction digit as tenths', ['2', '.', '3'], 2, 230],
  ['reads two fraction digits', ['1', '5', '.', '3', '8'], 2, 1538],
  ['reads three fraction digits', ['1', '.', '2', '5', '5'], 3, 1255],
  ['starts a fraction without a whole part', ['.', '5'], 2, 50],
  ['ignores a digit past the decimals', ['1', '.', '2', '3', '4'], 2, 123],
  ['ignores a second separator', ['1', '.', '2', '.', '3'], 2, 123],
  ['ignores the separator without decimals', ['1', '.', '2'], 0, 12],
  ['appends two zeros', ['5', '00'], 0, 500],
  ['tells a typed 0 from no amount', ['0'], 2, 0],
  ['has no amount before the first key', [], 2, null],
  ['removes one character on backspace', ['1', '2', 'backspace'], 2, 100],
  ['has no amount after clear', ['1', '2', 'clear'], 2, null],
])('%s', (_title, keys, decimals, expectedMinor) => {
  expect(getEntryAmount(pressKeys(keys, decimals), decimals)).toBe(expectedMinor);
});

it('drops leading zeros', () => {
  expect(pressKeys(['0', '0', '7']).text).toBe('7');
});

it('holds a preset amount', () => {
  expect(getEntryAmount(createAmountEntry(1350, 2), 2)).toBe(1350);
});

it('replaces a preset amount with the typed digits', () => {
  expect(getEntryAmount(pressKeys(['1', '5'], 2, 2000), 2)).toBe(1500);
});

it.each([
  [['7'], 2, 3],
  [['7', '.'], 2, 2],
  [['7', '.', '5'], 2, 1],
  [['7'], 0, 0],
])('leaves, after %j with %i decimals, %i characters untyped', (keys, decimals, expectedCount) => {
  expect(countUntypedCharacters(pressKeys(keys, decimals), decimals)).toBe(expectedCount);
});

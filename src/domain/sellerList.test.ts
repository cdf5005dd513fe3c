import { buildSeller } from '../../test/support/builders';
import { parseSellerList } from './sellerList';

it('reads a spreadsheet column and reports its repeat', () => {
  expect(parseSellerList('Ana\t\r\n\r\nBen\t\t\r\nana\r\n', [])).toEqual({
    names: ['Ana', 'Ben'],
    skipped: [{ name: 'ana', reason: 'repeated' }],
    issue: null,
  });
});

it.each([
  ['1-3', ['1', '2', '3']],
  ['9 – 10', ['9', '10']],
  ['08-10', ['08', '09', '10']],
  ['Mary-Ann', ['Mary-Ann']],
])('expands %s to %j', (text, expected) => {
  expect(parseSellerList(text, []).names).toEqual(expected);
});

it.each([
  ['exists', 'ME'],
  ['tooLong', 'x'.repeat(41)],
  ['rangeReversed', '9-1'],
])('skips a row with the reason %s', (reason, name) => {
  expect(parseSellerList(name, [buildSeller('Me')])).toEqual({
    names: [],
    skipped: [{ name, reason }],
    issue: null,
  });
});

it('accepts a list that reaches the seller limit', () => {
  expect(parseSellerList('1-999', [buildSeller('Me')]).issue).toBeNull();
});

it.each(['1-1000', '1-999999999'])('refuses %s, which passes the seller limit', text => {
  expect(parseSellerList(text, [buildSeller('Me')]).issue).toEqual({
    code: 'tooManySellers',
    limit: 1000,
  });
});

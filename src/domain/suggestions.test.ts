import { getCashSuggestions, getDiscountSuggestions } from './suggestions';

it.each([
  [1350, 'USD', [1400, 1500, 2000, 5000]],
  [1300, 'JPY', [1500, 2000, 5000, 10_000]],
  [2000, 'USD', [5000, 10_000]],
  [2510, 'JOD', [2600, 3000, 4000, 5000]],
  [0, 'USD', []],
  [9_999_999_999_999, 'USD', []],
])('suggests for a total of %i %s the cash amounts %j', (totalMinor, currency, expected) => {
  expect(getCashSuggestions(totalMinor, currency)).toEqual(expected);
});

it.each([
  [1350, [1300, 1200, 1000], 675],
  [1, [], 1],
])(
  'suggests for a subtotal of %i the prices %j and half, %i',
  (subtotalMinor, roundedMinor, halfMinor) => {
    expect(getDiscountSuggestions(subtotalMinor)).toEqual({ roundedMinor, halfMinor });
  },
);

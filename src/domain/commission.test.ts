import {
  calculateCommission,
  parseCommission,
  toPercentageString,
  validateCommission,
} from './commission';

it.each([
  [650, 1500, 98],
  [24, 1000, 2],
  [650, 0, 0],
  [650, 10_000, 650],
])(
  'takes from %i at %i basis points a commission of %i',
  (earningsMinor, basisPoints, expected) => {
    expect(calculateCommission(earningsMinor, basisPoints)).toBe(expected);
  },
);

it.each([
  ['10', 1000],
  ['12,5 %', 1250],
  ['.25', 25],
  [' ', null],
  ['1.234', NaN],
  ['-5', NaN],
  ['1e2', NaN],
])('parses %j as %p basis points', (text, expected) => {
  expect(parseCommission(text)).toBe(expected);
});

it.each([
  [0, '0'],
  [1000, '10'],
  [1250, '12.5'],
  [1205, '12.05'],
  [10_000, '100'],
])('writes %i basis points as %s', (basisPoints, expected) => {
  expect(toPercentageString(basisPoints)).toBe(expected);
});

it.each([null, 0, 10_000])('accepts a rate of %p', basisPoints => {
  expect(validateCommission(basisPoints)).toBeNull();
});

it.each([-1, 10_001, NaN])('refuses a rate of %p', basisPoints => {
  expect(validateCommission(basisPoints)).toEqual({ code: 'commissionInvalid' });
});

import {
  allocateProportionally,
  scaleHalfUp,
  toDecimalString,
  validateAmount,
  validatePrice,
} from './money';

describe('scaleHalfUp', () => {
  it('rounds a half up', () => {
    expect(scaleHalfUp(5, 1, 2)).toBe(3);
  });

  it('rounds less than a half down', () => {
    expect(scaleHalfUp(4, 1, 3)).toBe(1);
  });

  it('is exact when the product passes 2^53', () => {
    expect(scaleHalfUp(9_007_199_254_740_991, 9999, 10_000)).toBe(9_006_298_534_815_517);
  });
});

describe('allocateProportionally', () => {
  it('rounds up the share with the largest remainder', () => {
    expect(allocateProportionally(1200, [600, 750])).toEqual([533, 667]);
  });

  it('gives a tie to the lower index', () => {
    expect(allocateProportionally(1, [5, 5])).toEqual([1, 0]);
  });

  it('allocates nothing when every weight is 0', () => {
    expect(allocateProportionally(0, [0, 0])).toEqual([0, 0]);
  });
});

describe('toDecimalString', () => {
  it.each([
    [1538, 2, '15.38'],
    [5, 2, '0.05'],
    [-500, 2, '-5.00'],
    [1500, 0, '1500'],
    [2510, 3, '2.510'],
    [9_989_999_900_100, 2, '99899999001.00'],
  ])('writes %i with %i decimals as %s', (amountMinor, decimals, expected) => {
    expect(toDecimalString(amountMinor, decimals)).toBe(expected);
  });

  it.each([1.5, NaN, 2 ** 53])('throws for %d', amountMinor => {
    expect(() => toDecimalString(amountMinor, 2)).toThrow(RangeError);
  });
});

describe('validatePrice', () => {
  it.each([0, 99_999_999])('accepts %i', priceMinor => {
    expect(validatePrice(priceMinor)).toBeNull();
  });

  it.each([-1, 100_000_000, 1.5, NaN])('refuses %d', priceMinor => {
    expect(validatePrice(priceMinor)).toEqual({ code: 'priceOutOfRange', limitMinor: 99_999_999 });
  });
});

describe('validateAmount', () => {
  it('names the limit that the amount passes', () => {
    expect(validateAmount(501, 500)).toEqual({ code: 'amountOutOfRange', limitMinor: 500 });
  });
});

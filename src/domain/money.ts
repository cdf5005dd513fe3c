import { MAX_CASH_MINOR, MAX_PRICE_MINOR } from './limits';
import { isIntegerInRange, type ValidationIssue } from './validation';

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  let sum = 0;
  for (const item of items) {
    sum += getValue(item);
  }
  return sum;
}

/** Returns `value` × `numerator` / `denominator`, rounded half up. No argument is negative. */
export function scaleHalfUp(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((BigInt(value) * BigInt(numerator) * 2n + divisor) / (divisor * 2n));
}

/**
 * Splits `amountMinor` in proportion to `weights` by the largest remainder method. The shares sum
 * to `amountMinor`, each is within one minor unit of exact, and ties go to the lower index.
 */
export function allocateProportionally(amountMinor: number, weights: number[]): number[] {
  const totalWeight = BigInt(sumBy(weights, weight => weight));
  if (totalWeight === 0n) {
    return weights.map(() => 0);
  }
  const shares = weights.map(weight => {
    const product = BigInt(amountMinor) * BigInt(weight);
    return { shareMinor: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const unallocatedMinor = amountMinor - sumBy(shares, share => share.shareMinor);
  const roundedUpShares = [...shares]
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, unallocatedMinor);
  return shares.map(share => share.shareMinor + (roundedUpShares.includes(share) ? 1 : 0));
}

/** Returns `amountMinor` with a dot and exactly `decimals` fraction digits, such as `-13.50`. */
export function toDecimalString(amountMinor: number, decimals: number): string {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, received ${amountMinor}`);
  }
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  return decimals === 0
    ? sign + digits
    : `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Parses digits with an optional dot and at most `decimals` fraction digits into minor units. */
export function parseDecimalString(text: string, decimals: number): number {
  const [whole = '', fraction = ''] = text.split('.');
  return Number(whole + fraction.padEnd(decimals, '0'));
}

export function validatePrice(priceMinor: number): ValidationIssue | null {
  return isIntegerInRange(priceMinor, 0, MAX_PRICE_MINOR)
    ? null
    : { code: 'priceOutOfRange', limitMinor: MAX_PRICE_MINOR };
}

export function validateAmount(
  amountMinor: number,
  limitMinor = MAX_CASH_MINOR,
): ValidationIssue | null {
  return isIntegerInRange(amountMinor, 0, limitMinor)
    ? null
    : { code: 'amountOutOfRange', limitMinor };
}

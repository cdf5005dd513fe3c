import { getCurrencyDecimals } from './currency';
import { MAX_CASH_MINOR } from './limits';
import { scaleHalfUp } from './money';

const MAX_CASH_SUGGESTIONS = 4;
const MAX_DISCOUNT_SUGGESTIONS = 3;

/** A rounding step below this fraction of the amount gives a value too close to be useful. */
const SMALLEST_STEP_DIVISOR = 20;

const DOLLAR_DENOMINATIONS = [1, 5, 10, 20, 50, 100];
const KRONE_DENOMINATIONS = [10, 50, 100, 200, 500];

/** The coins and notes, in whole units, that customers commonly hand over. */
const DENOMINATIONS_BY_CURRENCY: Record<string, number[]> = {
  AUD: DOLLAR_DENOMINATIONS,
  CAD: DOLLAR_DENOMINATIONS,
  CHF: [1, 5, 10, 20, 50, 100, 200],
  CZK: [10, 50, 100, 200, 500, 1000, 2000],
  DKK: KRONE_DENOMINATIONS,
  EUR: [1, 5, 10, 20, 50, 100, 200],
  GBP: [1, 5, 10, 20, 50],
  HUF: [100, 500, 1000, 2000, 5000, 10_000, 20_000],
  INR: [10, 20, 50, 100, 200, 500],
  JPY: [100, 500, 1000, 5000, 10_000],
  KRW: [1000, 5000, 10_000, 50_000],
  MXN: [10, 20, 50, 100, 200, 500],
  NOK: KRONE_DENOMINATIONS,
  NZD: DOLLAR_DENOMINATIONS,
  SEK: KRONE_DENOMINATIONS,
  USD: DOLLAR_DENOMINATIONS,
};

/** Returns the ascending 1-2-5 series from `amountMinor` / 20 to at least 10 × `amountMinor`. */
function getRoundingSteps(amountMinor: number): number[] {
  const steps: number[] = [];
  for (let magnitude = 1; magnitude <= amountMinor * 10; magnitude *= 10) {
    steps.push(magnitude, magnitude * 2, magnitude * 5);
  }
  return steps.filter(step => step * SMALLEST_STEP_DIVISOR >= amountMinor);
}

const roundDownToStep = (amountMinor: number, stepMinor: number) =>
  amountMinor - (amountMinor % stepMinor);

/** Returns up to four ascending amounts above `totalMinor` that a customer is likely to pay. */
export function getCashSuggestions(totalMinor: number, currency: string): number[] {
  if (totalMinor === 0) {
    return [];
  }
  const minorUnitsPerUnit = 10 ** getCurrencyDecimals(currency);
  const stepsMinor =
    DENOMINATIONS_BY_CURRENCY[currency]?.map(denomination => denomination * minorUnitsPerUnit) ??
    getRoundingSteps(totalMinor);
  const roundedAmounts = stepsMinor.map(step => roundDownToStep(totalMinor + step - 1, step));
  return [...new Set(roundedAmounts)]
    .filter(amountMinor => amountMinor > totalMinor && amountMinor <= MAX_CASH_MINOR)
    .sort((a, b) => a - b)
    .slice(0, MAX_CASH_SUGGESTIONS);
}

export interface DiscountSuggestions {
  /** Descending round prices between the subtotal and `halfMinor`. */
  roundedMinor: number[];
  halfMinor: number;
}

export function getDiscountSuggestions(subtotalMinor: number): DiscountSuggestions {
  const halfMinor = scaleHalfUp(subtotalMinor, 1, 2);
  const roundedAmounts = getRoundingSteps(subtotalMinor).map(step =>
    roundDownToStep(subtotalMinor - 1, step),
  );
  const roundedMinor = [...new Set(roundedAmounts)]
    .filter(amountMinor => amountMinor > halfMinor)
    .sort((a, b) => b - a)
    .slice(0, MAX_DISCOUNT_SUGGESTIONS);
  return { roundedMinor, halfMinor };
}

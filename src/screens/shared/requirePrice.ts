import { ValidationError } from '../../domain/validation';

/** Returns the typed price. A free item needs a typed 0, so `null` is a `ValidationError`. */
export function requirePrice(priceMinor: number | null): number {
  if (priceMinor === null) {
    throw new ValidationError({ code: 'priceRequired' });
  }
  return priceMinor;
}

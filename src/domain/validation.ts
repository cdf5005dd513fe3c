type ValidationCode =
  | 'nameRequired'
  | 'textTooLong'
  | 'priceRequired'
  | 'priceOutOfRange'
  | 'amountOutOfRange'
  | 'quantityOutOfRange'
  | 'commissionInvalid'
  | 'endBeforeStart'
  | 'currencyLocked'
  | 'cartFull'
  | 'cartEmpty'
  | 'notEnoughCash'
  | 'revenueTooLarge'
  | 'discountAboveSubtotal'
  | 'discountTooManyLines'
  | 'sellerNameTaken'
  | 'sellerMissing'
  | 'sellerHasSales'
  | 'sellerHasPayouts'
  | 'sellerInCart'
  | 'lastVisibleSeller'
  | 'tooManySellers'
  | 'tooManyQuickItems'
  | 'payoutZero'
  | 'returnAbovePaid'
  | 'totalsIncomplete';

/** A broken product rule. `code` selects the user's message; the other fields fill it in. */
export interface ValidationIssue {
  code: ValidationCode;
  limit?: number;
  limitMinor?: number;
  name?: string;
}

export class ValidationError extends Error {
  override name = 'ValidationError';

  constructor(readonly issue: ValidationIssue) {
    super(`Validation failed: ${JSON.stringify(issue)}`);
  }
}

export function throwIfInvalid(issue: ValidationIssue | null): void {
  if (issue) {
    throw new ValidationError(issue);
  }
}

export function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

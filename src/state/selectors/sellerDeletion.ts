import { getSeller, validateSellerDeletion } from '../../domain/sellers';
import type { ValidationIssue } from '../../domain/validation';
import type { RootState } from '../rootReducer';
import { selectCart } from './cart';
import {
  selectSales,
  selectSellers,
  selectSellersById,
  selectUnreadableRecordCount,
} from './openEvent';

/** Returns the reason why the seller cannot be deleted, or `null`. */
export function selectSellerDeletionIssue(
  state: RootState,
  sellerId: string,
): ValidationIssue | null {
  const issue = validateSellerDeletion(getSeller(selectSellersById(state), sellerId), {
    sellers: selectSellers(state),
    sales: selectSales(state),
    payouts: state.openEvent.payouts,
    cart: selectCart(state, 'checkout'),
  });
  // An unreadable sale or payout could belong to this seller.
  return issue ?? (selectUnreadableRecordCount(state) > 0 ? { code: 'totalsIncomplete' } : null);
}

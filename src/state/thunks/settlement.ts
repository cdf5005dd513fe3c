import { validateAmount } from '../../domain/money';
import { getSeller } from '../../domain/sellers';
import { calculateSellerBalance, validatePayout, validateReturn } from '../../domain/settlement';
import type { CashCount, Payout } from '../../domain/types';
import { throwIfInvalid, ValidationError } from '../../domain/validation';
import {
  selectLedger,
  selectSellersById,
  selectUnreadableRecordCount,
} from '../selectors/openEvent';
import { eventDetailsSaved } from '../slices/openEvent';
import { enqueueEventMutation } from './mutation';

/** The caller generates `id` in advance, so a second call with the same `id` stores nothing. */
export const recordPayout = (values: Pick<Payout, 'id' | 'sellerId' | 'amountMinor'>) =>
  enqueueEventMutation(async ({ dispatch, getState, repository, services }, eventId) => {
    const state = getState();
    const ledger = selectLedger(state);
    if (ledger.payouts.some(payout => payout.id === values.id)) {
      return;
    }
    if (selectUnreadableRecordCount(state) > 0) {
      throw new ValidationError({ code: 'totalsIncomplete' });
    }
    const seller = getSeller(selectSellersById(state), values.sellerId);
    const { balanceDueMinor, paidMinor } = calculateSellerBalance(ledger, seller);
    throwIfInvalid(
      validatePayout(values.amountMinor, balanceDueMinor) ??
        validateReturn(values.amountMinor, paidMinor),
    );
    const payout = { ...values, eventId, createdAt: services.getCurrentTime().toISOString() };
    await repository.createPayout(payout);
    dispatch(eventDetailsSaved({ eventId, payouts: [...ledger.payouts, payout] }));
  });

export const deletePayout = (payoutId: string) =>
  enqueueEventMutation(async ({ dispatch, getState, repository }, eventId) => {
    const { payouts } = getState().openEvent;
    const payout = payouts.find(({ id }) => id === payoutId);
    if (!payout) {
      throw new RangeError(`The open event has no payout with payoutId ${payoutId}`);
    }
    await repository.deletePayout(payout);
    dispatch(eventDetailsSaved({ eventId, payouts: payouts.filter(other => other !== payout) }));
  });

export const saveCashCount = (values: Omit<CashCount, 'eventId'>) =>
  enqueueEventMutation(async ({ dispatch, getState, repository }, eventId) => {
    throwIfInvalid(
      validateAmount(values.openingFloatMinor) ?? validateAmount(values.countedCashMinor ?? 0),
    );
    const cashCounts = [
      ...getState().openEvent.cashCounts.filter(({ date }) => date !== values.date),
      { eventId, ...values },
    ];
    await repository.saveCashCounts(eventId, cashCounts);
    dispatch(eventDetailsSaved({ eventId, cashCounts }));
  });

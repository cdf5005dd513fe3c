import { validateCommission } from './commission';
import { MAX_EVENT_NAME_LENGTH } from './limits';
import { validateName } from './text';
import type { LocalDate, SalesEvent } from './types';
import type { ValidationIssue } from './validation';

export type EventValues = Pick<
  SalesEvent,
  'name' | 'startDate' | 'endDate' | 'currency' | 'commissionBasisPoints'
>;

export function validateEventName(name: string): ValidationIssue | null {
  return validateName(name, MAX_EVENT_NAME_LENGTH);
}

export function validateEventDates(
  startDate: LocalDate,
  endDate: LocalDate | null,
): ValidationIssue | null {
  return endDate !== null && endDate < startDate ? { code: 'endBeforeStart' } : null;
}

export function validateEvent(values: EventValues): ValidationIssue | null {
  return (
    validateEventName(values.name) ??
    validateEventDates(values.startDate, values.endDate) ??
    validateCommission(values.commissionBasisPoints)
  );
}

export function isEventOnDate(event: SalesEvent, date: LocalDate): boolean {
  return event.startDate <= date && date <= (event.endDate ?? event.startDate);
}

/** Returns `items` with the latest start date first, then the most recently created event. */
export function sortEvents<T extends { event: SalesEvent }>(items: T[]): T[] {
  const getSortKey = ({ event }: T) => event.startDate + event.createdAt;
  return [...items].sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
}

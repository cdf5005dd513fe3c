import { validatePrice } from '../../domain/money';
import {
  validateQuickItemCount,
  validateQuickItemLabel,
  type QuickItemValues,
} from '../../domain/quickItems';
import { cleanText } from '../../domain/text';
import type { QuickItem } from '../../domain/types';
import { throwIfInvalid } from '../../domain/validation';
import { selectQuickItems } from '../selectors/openEvent';
import { eventDetailsSaved } from '../slices/openEvent';
import { enqueueEventMutation } from './mutation';

type UnorderedQuickItem = Omit<QuickItem, 'eventId' | 'sortOrder'>;

/** Stores the list that `transform` returns, with each item's index as its `sortOrder`. */
const changeQuickItems = (
  transform: (items: QuickItem[], generateId: () => string) => UnorderedQuickItem[],
) =>
  enqueueEventMutation(async ({ dispatch, getState, repository, services }, eventId) => {
    const quickItems = transform(selectQuickItems(getState()), services.generateId).map(
      (item, sortOrder) => ({ ...item, eventId, sortOrder }),
    );
    await repository.saveQuickItems(eventId, quickItems);
    dispatch(eventDetailsSaved({ eventId, quickItems }));
  });

function normalizeValues(values: QuickItemValues): QuickItemValues {
  throwIfInvalid(validateQuickItemLabel(values.label) ?? validatePrice(values.priceMinor));
  return { ...values, label: cleanText(values.label) };
}

export const createQuickItem = (values: QuickItemValues) =>
  changeQuickItems((items, generateId) => {
    throwIfInvalid(validateQuickItemCount(items.length + 1));
    return [...items, { id: generateId(), ...normalizeValues(values) }];
  });

export const updateQuickItem = (quickItemId: string, values: QuickItemValues) =>
  changeQuickItems(items =>
    items.map(item => (item.id === quickItemId ? { ...item, ...normalizeValues(values) } : item)),
  );

export const deleteQuickItem = (quickItemId: string) =>
  changeQuickItems(items => items.filter(item => item.id !== quickItemId));

export const moveQuickItem = (quickItemId: string, toIndex: number) =>
  changeQuickItems(items => {
    const reorderedItems = items.filter(item => item.id !== quickItemId);
    reorderedItems.splice(toIndex, 0, ...items.filter(item => item.id === quickItemId));
    return reorderedItems;
  });

import { SINGLETON_ID } from './records/collections.js';

export const EMPTY_SAFETY_PLAN = {
  id: SINGLETON_ID,
  warningSigns: [],
  copingStrategies: [],
  contacts: [],
  reasons: [],
};

export function isSafetyPlanEmpty({ warningSigns, copingStrategies, contacts, reasons }) {
  return [warningSigns, copingStrategies, contacts, reasons].every((items) => items.length === 0);
}

/** Identifies a sentence or a `{ name, number }` contact by its value, since items have no id. */
export function getItemKey(item) {
  return JSON.stringify(item, ['name', 'number']);
}

/**
 * Returns `items` with `item` in place of `previousItem`, or at the end if `previousItem` is not
 * among them. An item that is already present is not added again.
 */
export function upsertItem(items, { item, previousItem }) {
  const index = items.findIndex((other) => getItemKey(other) === getItemKey(previousItem));
  const updatedItems = [...items];
  updatedItems[index === -1 ? items.length : index] = item;
  return [...new Map(updatedItems.map((other) => [getItemKey(other), other])).values()];
}

export function removeItem(items, item) {
  return items.filter((other) => getItemKey(other) !== getItemKey(item));
}

import { hasOwnJourney } from '../circles.js';
import { MAX_STORED_PLAN_ITEM_COUNT } from '../limits.js';
import { parsePhoneNumber } from '../phoneNumber.js';
import { getNextTimestamp } from './timestamps.js';

function getContactKey({ name, number }) {
  return `${parsePhoneNumber(number)} ${name.toLowerCase()}`;
}

function getReminderKey({ kind, time, days, label }) {
  return JSON.stringify([kind, time, [...days].sort(), label]);
}

function mergePlanItems(accountItems, guestItems, getKey = (text) => text.toLowerCase()) {
  const accountKeys = new Set(accountItems.map(getKey));
  const newItems = guestItems.filter((item) => !accountKeys.has(getKey(item)));
  return [...accountItems, ...newItems].slice(0, MAX_STORED_PLAN_ITEM_COUNT);
}

function mergeProfiles(account, guest) {
  return {
    ...(hasOwnJourney(guest) && !hasOwnJourney(account) ? guest : account),
    displayName: account.displayName ?? guest.displayName,
    // A quit plan is shown only while the profile lists its behaviour.
    behaviours: [...new Set([...account.behaviours, ...guest.behaviours])],
  };
}

function mergeSafetyPlans(account, guest) {
  return {
    ...account,
    warningSigns: mergePlanItems(account.warningSigns, guest.warningSigns),
    copingStrategies: mergePlanItems(account.copingStrategies, guest.copingStrategies),
    contacts: mergePlanItems(account.contacts, guest.contacts, getContactKey),
    reasons: mergePlanItems(account.reasons, guest.reasons),
  };
}

function mergeQuitPlans(account, guest) {
  const { dailyCost, currency } = account.dailyCost === null ? guest : account;
  return {
    ...account,
    // The earlier date keeps the days and the lapses of both plans.
    quitAt: guest.quitAt < account.quitAt ? guest.quitAt : account.quitAt,
    customName: account.customName ?? guest.customName,
    dailyCost,
    currency,
  };
}

// A guest and an account can each hold a record of the same id that was never the same record.
const RECORD_MERGERS = {
  profiles: mergeProfiles,
  preferences: (account) => account,
  safetyPlans: mergeSafetyPlans,
  quitPlans: mergeQuitPlans,
};

// They can also hold the same record under different ids.
const DUPLICATE_KEY_GETTERS = { reminders: getReminderKey, helplines: getContactKey };

/** The collections whose merge reads the account's records. In the others, the later edit wins. */
export const CONTENT_MERGED_COLLECTIONS = [
  ...Object.keys(RECORD_MERGERS),
  ...Object.keys(DUPLICATE_KEY_GETTERS),
];

function mergeEntry({ mergeRecords, accountEntry, guestEntry }) {
  if (!accountEntry) return guestEntry;
  if (!mergeRecords) return guestEntry.updatedAt > accountEntry.updatedAt ? guestEntry : null;

  const record = mergeRecords(accountEntry.record ?? guestEntry.record, guestEntry.record);
  if (JSON.stringify(record) === JSON.stringify(accountEntry.record)) return null;
  const updatedAt = getNextTimestamp({
    previousTimestamp: accountEntry.updatedAt,
    now: guestEntry.updatedAt,
  });
  return { id: guestEntry.id, record, updatedAt };
}

function removeDuplicates({ getKey, accountEntries, guestEntries }) {
  if (!getKey) return guestEntries;
  const accountKeys = new Set(accountEntries.flatMap(({ record }) => record ?? []).map(getKey));
  return guestEntries.filter(({ record }) => !accountKeys.has(getKey(record)));
}

/**
 * Returns the entries of `collection` to store in the account so that it holds the guest's records.
 * A second merge of the same guest returns none. A guest's tombstone never deletes from an account.
 */
export function mergeGuestEntries({ collection, accountEntries, guestEntries }) {
  const accountEntryById = new Map(accountEntries.map((entry) => [entry.id, entry]));
  const newEntries = removeDuplicates({
    getKey: DUPLICATE_KEY_GETTERS[collection],
    accountEntries,
    guestEntries: guestEntries.filter(({ record }) => record !== null),
  });
  return newEntries.flatMap((guestEntry) => {
    const entry = mergeEntry({
      mergeRecords: RECORD_MERGERS[collection],
      accountEntry: accountEntryById.get(guestEntry.id),
      guestEntry,
    });
    return entry ? { ...entry, isDirty: true } : [];
  });
}

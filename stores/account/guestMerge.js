import { COLLECTIONS } from '@leeward/domain/records/collections';
import { mergeGuestEntries } from '@leeward/domain/sync/guestMerge';
import { createLocalStores } from '../localStores';
import { VALUE_NAME_PREFIX } from '../valueStore';
import { assertSaved } from './errors';

function copyRecords({ guest, account }) {
  const { listEntries, putEntries } = account.recordStore.getState();
  return COLLECTIONS.map((collection) => {
    const entries = mergeGuestEntries({
      collection,
      accountEntries: listEntries(collection),
      guestEntries: guest.recordStore.getState().listEntries(collection),
    });
    return putEntries(collection, entries);
  });
}

function copyMissingValues({ guest, account }) {
  const { values, setValue } = account.valueStore.getState();
  return Object.entries(guest.valueStore.getState().values)
    .filter(([name]) => (values[name] ?? null) === null)
    .map(([name, value]) => setValue(name, value));
}

async function moveGuestData(account) {
  const { services, accountId, device } = account;
  const guest = createLocalStores({ services, device, accountId: null });
  await Promise.all([
    guest.valueStore.getState().loadValues(),
    guest.recordStore.getState().loadHistory(),
    account.recordStore.getState().loadHistory(),
  ]);

  const writes = [...copyRecords({ guest, account }), ...copyMissingValues({ guest, account })];
  assertSaved(...(await Promise.all(writes)));

  // An account has one Why. If it has its own, the guest keeps the other, so neither is destroyed.
  const guestWhy = guest.valueStore.getState().values.whyVideo;
  const accountWhy = account.valueStore.getState().values.whyVideo;
  const isGuestWhyKept = Boolean(guestWhy) && guestWhy.id !== accountWhy.id;
  if (!isGuestWhyKept) await services.videoFiles.moveGuestFiles(accountId);
  account.accountStore.setState({ isGuestWhyKept });

  const keptNames = isGuestWhyKept ? [`${VALUE_NAME_PREFIX}whyVideo`] : [];
  await guest.persistenceStore.getState().removeLoadedValues(keptNames);
}

/**
 * Moves the guest's data into the account of `stores`, if a sign-in has left that pending. Nothing
 * leaves the guest until its copy is on disk, and an interrupted merge repeats at the next launch.
 */
export async function finishGuestMerge(stores) {
  const { values, setValue } = stores.valueStore.getState();
  if (!values.isGuestMergePending) return;
  try {
    await moveGuestData(stores);
    await setValue('isGuestMergePending', false);
  } catch {
    stores.persistenceStore.setState({ hasWriteError: true });
  }
}

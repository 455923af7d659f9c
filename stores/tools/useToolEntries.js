import { getElapsedMs } from '@leeward/domain/localDate';
import { useMemo } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { useRecordActions, useRecords } from '../recordHooks';
import { useLocalValue } from '../valueHooks';

/** Returns the name of the local value that holds unsaved edits to `entryId`, or to a new entry. */
export function getDraftName(collection, entryId = 'new') {
  return `drafts/${collection}/${entryId}`;
}

/** Returns the entries of a tool's `collection`, newest first, and the state of its new draft. */
export function useToolEntries(collection) {
  const { valueStore } = useStores();
  const { deleteRecord } = useRecordActions();
  const records = useRecords(collection);
  const [draft, setDraft] = useLocalValue(getDraftName(collection));
  const entries = useMemo(
    () => [...records].sort((first, second) => getElapsedMs(first.createdAt, second.createdAt)),
    [records],
  );

  function deleteEntry(entryId) {
    deleteRecord(collection, entryId);
    const { values, setValue } = valueStore.getState();
    const draftName = getDraftName(collection, entryId);
    if (values[draftName]) setValue(draftName, null);
  }

  return { entries, hasDraft: draft !== null, discardDraft: () => setDraft(null), deleteEntry };
}

import { useState } from 'react';
import { useRecordActions } from '../recordHooks';

/** Deletes records of `collection`, and holds the last one so that `undoDeletion` can restore it. */
export function useUndoableDeletion(collection) {
  const recordActions = useRecordActions();
  const [deletedRecord, setDeletedRecord] = useState(null);

  function deleteRecord(record) {
    recordActions.deleteRecord(collection, record.id);
    setDeletedRecord(record);
  }

  function undoDeletion() {
    recordActions.saveRecord(collection, deletedRecord);
    setDeletedRecord(null);
  }

  return { deleteRecord, undoDeletion, canUndo: deletedRecord !== null };
}

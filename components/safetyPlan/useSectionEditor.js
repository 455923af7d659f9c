import { removeItem, upsertItem } from '@leeward/domain/safetyPlan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../stores/deviceHooks';
import { useRecordActions } from '../../stores/recordHooks';
import { useSafetyPlan } from '../../stores/safetyPlan/useSafetyPlan';

/** Edits the SafetyPlan list `listName`, one item at a time. `editedItem` is null for a new item. */
export function useSectionEditor(listName) {
  const { t } = useTranslation('safetyPlan');
  const showToast = useToast();
  const { saveRecord } = useRecordActions();
  const plan = useSafetyPlan();
  const [isOpen, setIsOpen] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const items = plan[listName];
  const closeForm = () => setIsOpen(false);

  function openForm(item) {
    setEditedItem(item);
    setIsOpen(true);
  }

  function saveItems(updatedItems) {
    saveRecord('safetyPlans', { ...plan, [listName]: updatedItems });
    closeForm();
  }

  function saveItem(item) {
    saveItems(upsertItem(items, { item, previousItem: editedItem }));
  }

  function deleteItem() {
    saveItems(removeItem(items, editedItem));
    showToast(t('removed'));
  }

  return { listName, items, editedItem, isOpen, openForm, closeForm, saveItem, deleteItem };
}

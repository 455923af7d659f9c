import { RECORD_SCHEMAS } from '@leeward/domain/records/recordSchemas';
import { toStorableText } from '@leeward/domain/storableText';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../stores/deviceHooks';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { getDraftName } from '../../stores/tools/useToolEntries';
import { useDraftForm } from '../common/useDraftForm';

function normalizeValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? toStorableText(value) : value,
    ]),
  );
}

/**
 * The form of the entry that the route's `entryId` names, or of a new one that starts from
 * `defaultValues`. The optional `onSave({ entry, previousEntry })` runs after the entry is stored.
 */
export function useEntryForm({ collection, defaultValues, onSave }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const entryId = useRoute().params?.entryId;
  const { clock, random } = useServices();
  const showToast = useToast();
  const { saveRecord } = useRecordActions();
  const previousEntry = useRecords(collection).find((entry) => entry.id === entryId);
  // The id is created when the form opens, so a double tap on Save writes one record.
  const [newEntry] = useState(() => ({
    ...defaultValues,
    id: random.createUuid(),
    createdAt: clock.getNow(),
  }));

  function handleSubmit(entry) {
    saveRecord(collection, entry);
    onSave?.({ entry, previousEntry });
    showToast(t('list.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return useDraftForm({
    draftName: getDraftName(collection, entryId),
    schema: RECORD_SCHEMAS[collection],
    initialValues: previousEntry ?? newEntry,
    toInput: normalizeValues,
    onSubmit: handleSubmit,
  });
}

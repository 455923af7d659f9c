import { reminderSchema } from '@leeward/domain/records/settingsSchemas';
import { MAX_REMINDER_COUNT, WEEKDAY_PRESETS } from '@leeward/domain/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useToast } from '../../stores/deviceHooks';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { DiscardSheet, useDiscardGuard } from '../common/discardGuard';
import { useForm } from '../common/useForm';
import { Button, EmptyState, Screen, StackHeader } from '../ui';
import { BELL_DRAWING } from './drawings';
import { ReminderFields } from './ReminderFields';

const DEFAULT_TIME = '09:00';

/** A suggested `time` precedes a risk window, where a custom reminder fits better than a check-in. */
function buildNewReminder({ id, time }) {
  return {
    id,
    time: time ?? DEFAULT_TIME,
    days: WEEKDAY_PRESETS.everyDay,
    kind: time ? 'custom' : 'checkin',
    label: null,
    enabled: true,
  };
}

function buildFormInput(values) {
  const hasLabel = values.kind === 'custom' && values.label.trim() !== '';
  return { ...values, label: hasLabel ? values.label : null };
}

function ReminderForm({ reminder, isNew }) {
  const { t } = useTranslation('reminders');
  const showToast = useToast();
  const { reminderStore } = useStores();
  const { saveRecord, deleteRecord } = useRecordActions();
  const form = useForm({
    schema: reminderSchema,
    initialValues: { ...reminder, label: reminder.label ?? '' },
    toInput: buildFormInput,
    onSubmit: handleSubmit,
  });
  const guard = useDiscardGuard(form.dirty);

  async function handleSubmit(editedReminder) {
    saveRecord('reminders', editedReminder);
    guard.leaveScreen();
    const isDenied =
      editedReminder.enabled && !(await reminderStore.getState().requestPermission());
    showToast(t(isDenied ? 'permission.hint' : 'editor.saved'));
  }

  function handleDelete() {
    deleteRecord('reminders', reminder.id);
    showToast(t('editor.deleted'));
    guard.leaveScreen();
  }

  return (
    <Screen
      header={<StackHeader title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')} />}
      footer={<Button label={t('common:save')} onPress={form.submitForm} />}
    >
      <ReminderFields form={form} />
      {!isNew && <Button label={t('editor.delete')} variant="danger" onPress={handleDelete} />}
      <DiscardSheet guard={guard} title={t('discard.title')} message={t('discard.message')} />
    </Screen>
  );
}

function ReminderLimit({ onOpenList }) {
  const { t } = useTranslation('reminders');
  return (
    <Screen
      header={<StackHeader title={t('editor.newTitle')} />}
      footer={<Button label={t('limit.open')} onPress={onOpenList} />}
    >
      <EmptyState
        drawing={BELL_DRAWING}
        title={t('limit.title')}
        message={t('limit.message', { count: MAX_REMINDER_COUNT })}
      />
    </Screen>
  );
}

export function ReminderEditorScreen({ navigation, route }) {
  const { random } = useServices();
  // These keep their values from when the form opened, so that saving does not change the screen.
  const [reminders] = useState(useRecords('reminders'));
  const [newId] = useState(() => random.createUuid());

  const reminder = reminders.find(({ id }) => id === route.params?.reminderId);
  if (reminder) return <ReminderForm reminder={reminder} isNew={false} />;
  if (reminders.length >= MAX_REMINDER_COUNT)
    return <ReminderLimit onOpenList={() => navigation.replace('Reminders')} />;
  return (
    <ReminderForm reminder={buildNewReminder({ id: newId, time: route.params?.time })} isNew />
  );
}

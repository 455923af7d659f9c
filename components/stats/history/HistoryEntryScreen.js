import { buildHistoryEntry, getEntryTime } from '@leeward/domain/stats/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../stores/deviceHooks';
import { useRecordActions, useRecords } from '../../../stores/recordHooks';
import { SkyCard } from '../../common/SkyCard';
import { useFormatters } from '../../common/useFormatters';
import {
  Button,
  Card,
  ConfirmationSheet,
  DRAWINGS,
  EmptyState,
  IconButton,
  Overline,
  Screen,
  StackHeader,
  Text,
} from '../../ui';
import { CheckInDetails, FlowDetails } from './entryDetails';
import { getEntryTitleKey, getFlowResultKey } from './entryTextKeys';

function EntryContent({ entry }) {
  const { t } = useTranslation('stats');
  const { formatDate, formatTime } = useFormatters();
  const { record } = entry;
  const isFlow = entry.collection === 'flowSessions';
  return (
    <>
      <SkyCard overline={`${formatDate(entry.date)} · ${formatTime(getEntryTime(entry))}`}>
        <Text variant="display" role="heading">
          {isFlow
            ? t(getFlowResultKey(record))
            : t('entry.mood', { mood: t(`options:moods.${record.mood}`) })}
        </Text>
      </SkyCard>
      {isFlow ? <FlowDetails session={record} /> : <CheckInDetails signal={record} />}
      {record.note && (
        <Card color="accentSurface">
          <Overline role="heading">{t('entry.note')}</Overline>
          <Text selectable>{record.note}</Text>
        </Card>
      )}
    </>
  );
}

export function HistoryEntryScreen({ navigation, route }) {
  const { collection, recordId } = route.params;
  const { t } = useTranslation('stats');
  const showToast = useToast();
  const { deleteRecord } = useRecordActions();
  const record = useRecords(collection).find(({ id }) => id === recordId);
  const [isConfirming, setIsConfirming] = useState(false);
  const returnToHistory = () => navigation.popTo('History');

  function handleDelete() {
    deleteRecord(collection, recordId);
    if (record.source === 'watch') deleteRecord('watchFeedback', recordId);
    showToast(t('entry.deleted'));
    returnToHistory();
  }

  // Sync can delete the record while this screen is open.
  if (!record) {
    return (
      <Screen header={<StackHeader title={t('history.title')} />}>
        <EmptyState
          drawing={DRAWINGS.path}
          title={t('entry.missingTitle')}
          message={t('entry.missingMessage')}
        >
          <Button label={t('entry.backToHistory')} onPress={returnToHistory} />
        </EmptyState>
      </Screen>
    );
  }

  const entry = buildHistoryEntry(collection, record);
  const deleteButton = (
    <IconButton icon="trash-2" label={t('entry.delete')} onPress={() => setIsConfirming(true)} />
  );
  return (
    <Screen header={<StackHeader title={t(getEntryTitleKey(entry))} actions={deleteButton} />}>
      <EntryContent entry={entry} />
      <ConfirmationSheet
        title={t('entry.confirmTitle')}
        message={t('entry.confirmMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isOpen={isConfirming}
        onConfirm={handleDelete}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

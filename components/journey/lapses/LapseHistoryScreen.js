import { getLapseTime, sortLapsesNewestFirst } from '@leeward/domain/lapses';
import { getElapsedMs } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUndoableDeletion } from '../../../stores/journey/useUndoableDeletion';
import { useFormatters } from '../../common/useFormatters';
import {
  Button,
  Card,
  Column,
  DRAWINGS,
  EmptyState,
  IconButton,
  Row,
  StackHeader,
  Text,
  useGoBack,
} from '../../ui';
import { MessageCard } from '../MessageCard';
import { RecordListScreen } from '../RecordListScreen';
import { useDayCountText } from '../useDayCountText';
import { useQuitTrack } from './useQuitTrack';

function LapseCard({ lapse, quitAt, onRemove }) {
  const { t } = useTranslation('journey', { keyPrefix: 'lapse.history' });
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { id: lapseId, quitPlanId, localDate, occurredAt, note } = lapse;
  const date = formatDate(localDate);
  const isBeforeQuit = getElapsedMs(quitAt, occurredAt) < 0;

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{date}</Text>
          <Text variant="caption" color="textSecondary">
            {t(isBeforeQuit ? 'timeBeforeQuit' : 'time', {
              weekday: formatDate(localDate, 'weekday'),
              time: formatTime(getLapseTime(lapse)),
            })}
          </Text>
        </Column>
        <IconButton
          icon="edit-2"
          label={t('edit', { date })}
          onPress={() => navigation.navigate('LapseEditor', { quitPlanId, lapseId })}
        />
        <IconButton icon="trash-2" label={t('remove', { date })} onPress={() => onRemove(lapse)} />
      </Row>
      {note && <Text color="textSecondary">{note}</Text>}
    </Card>
  );
}

function HistorySummary({ track: { title, totalDayCount } }) {
  const { t } = useTranslation('journey', { keyPrefix: 'lapse.history' });
  const formatDayCount = useDayCountText();
  const total = formatDayCount(totalDayCount);
  return (
    <MessageCard
      overline={title}
      title={totalDayCount > 0 ? t('total', { total }) : t('noTotal')}
      message={t('message')}
    />
  );
}

export function LapseHistoryScreen({ route }) {
  const { t } = useTranslation('journey', { keyPrefix: 'lapse' });
  const track = useQuitTrack(route.params.quitPlanId);
  const deletion = useUndoableDeletion('lapses');
  const goBack = useGoBack();
  if (!track) return null;

  return (
    <RecordListScreen
      header={<StackHeader title={t('history.title')} />}
      deletion={deletion}
      deletedMessage={t('removed')}
      data={sortLapsesNewestFirst(track.lapses)}
      renderItem={({ item }) => (
        <LapseCard lapse={item} quitAt={track.quitPlan.quitAt} onRemove={deletion.deleteRecord} />
      )}
      ListHeaderComponent={track.lapses.length > 0 ? <HistorySummary track={track} /> : null}
      ListEmptyComponent={
        <EmptyState
          drawing={DRAWINGS.path}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        >
          <Button label={t('response.done')} onPress={goBack} />
        </EmptyState>
      }
    />
  );
}

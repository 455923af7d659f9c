import { getFocusAction } from '@leeward/domain/focusSelection';
import { getElapsedMs, MINUTE_MS } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../stores/recordHooks';
import { useOptionLabel } from '../../common/useOptionLabel';
import { Card, ListRow, ListSection, Overline } from '../../ui';
import { RatingBars } from '../charts/RatingBars';
import { SignalBars } from '../charts/SignalBars';

const MAX_WATCH_RATING = 5;

function LabelListRow({ kind, icon, labels }) {
  const { t } = useTranslation('stats');
  const getOptionLabel = useOptionLabel();
  const text = labels.map((label) => getOptionLabel(kind, label)).join(', ');
  return <ListRow icon={icon} title={t(`${kind}.topic`)} subtitle={text} />;
}

function FlowRatingCard({ session }) {
  const { t } = useTranslation('stats', { keyPrefix: 'entry' });
  const feedback = useRecords('watchFeedback').find(({ sessionId }) => sessionId === session.id);
  const isWatchSession = session.source === 'watch';
  const rating = feedback?.rating ?? null;
  const rows = isWatchSession
    ? [{ label: t('watchRating'), value: rating, max: MAX_WATCH_RATING, color: 'success' }]
    : [
        { label: t('intensityStart'), value: session.intensityStart, color: 'primary' },
        { label: t('intensityEnd'), value: session.intensityEnd, color: 'accent' },
      ];
  return (
    <Card>
      <Overline role="heading">{t(isWatchSession ? 'feedback' : 'intensity')}</Overline>
      <RatingBars rows={rows} />
    </Card>
  );
}

export function FlowDetails({ session }) {
  const { t } = useTranslation('stats');
  const { startedAt, endedAt, source, triggers, exerciseId } = session;
  const minuteCount = Math.round(getElapsedMs(startedAt, endedAt ?? startedAt) / MINUTE_MS);
  return (
    <>
      <FlowRatingCard session={session} />
      <ListSection>
        {triggers.length > 0 && <LabelListRow kind="triggers" icon="zap" labels={triggers} />}
        {exerciseId && (
          <ListRow
            icon="anchor"
            title={t('entry.exercise')}
            subtitle={t(`options:resetExercises.${exerciseId}`)}
          />
        )}
        <ListRow
          icon="clock"
          title={t('entry.duration', { count: Math.max(minuteCount, 0) })}
          subtitle={t(`entry.sources.${source}`)}
        />
      </ListSection>
    </>
  );
}

export function CheckInDetails({ signal }) {
  const { t } = useTranslation('stats');
  return (
    <>
      <Card>
        <SignalBars ratings={signal} />
      </Card>
      <ListSection>
        {signal.bodySignals.length > 0 && (
          <LabelListRow kind="bodySignals" icon="activity" labels={signal.bodySignals} />
        )}
        <ListRow
          icon={signal.isFocusDone ? 'check-circle' : 'target'}
          title={t(signal.isFocusDone ? 'entry.focusDone' : 'entry.focus')}
          subtitle={t(`dailySignal:actions.${getFocusAction(signal).id}.title`)}
        />
      </ListSection>
    </>
  );
}

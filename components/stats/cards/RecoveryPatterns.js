import {
  MIN_WEEKDAY_DATE_COUNT,
  MIN_WEEKDAY_EVENT_COUNT,
} from '@leeward/domain/stats/recoveryPatterns';
import { MIN_SAMPLE_SIZE } from '@leeward/domain/stats/samples';
import { useTranslation } from 'react-i18next';
import { PremiumPrompt } from '../../common/PremiumPrompt';
import { useJourneyTracks } from '../../common/useJourneyTracks';
import { ListRow, ListSection } from '../../ui';
import { FindingCard } from './FindingCard';
import { ComparisonCard, QuitRunCard, WeekdayCard } from './patternCards';

const MINIMUM_COUNTS = {
  nightCount: MIN_SAMPLE_SIZE,
  flowCount: 2 * MIN_SAMPLE_SIZE,
  eventCount: MIN_WEEKDAY_EVENT_COUNT,
  dateCount: MIN_WEEKDAY_DATE_COUNT,
};

function listPatternStatuses({ sleep, weekdays, intensity }, tracks) {
  const statuses = [
    { name: 'sleep', icon: 'moon', isReady: sleep.direction !== null },
    { name: 'weekdays', icon: 'calendar', isReady: weekdays !== null },
    { name: 'intensity', icon: 'activity', isReady: intensity.direction !== null },
  ];
  // A lapse is never presented as data that the user has yet to supply.
  if (tracks.length > 0) statuses.push({ name: 'runs', icon: 'flag', isReady: true });
  return statuses;
}

function PatternStatusList({ statuses }) {
  const { t } = useTranslation('stats', { keyPrefix: 'patterns' });
  return (
    <ListSection>
      {statuses.map(({ name, icon, isReady }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`${name}.question`)}
          subtitle={isReady ? t('ready') : t(`${name}.requirement`, MINIMUM_COUNTS)}
        />
      ))}
    </ListSection>
  );
}

export function RecoveryPatterns({ patterns, isPremium }) {
  const { t } = useTranslation('stats', { keyPrefix: 'patterns' });
  const tracks = useJourneyTracks().filter((track) => track.runs.length > 1);
  const statuses = listPatternStatuses(patterns, tracks);
  const pendingStatuses = statuses.filter((status) => !status.isReady);

  if (!isPremium) {
    const readyCount = statuses.length - pendingStatuses.length;
    return (
      <FindingCard topic={t('lockedTopic')} finding={t('locked', { count: readyCount })}>
        <PatternStatusList statuses={statuses} />
        <PremiumPrompt feature="stats" message={t('lockedMessage')} />
      </FindingCard>
    );
  }

  const { sleep, weekdays, intensity } = patterns;
  return (
    <>
      {sleep.direction && <ComparisonCard name="sleep" comparison={sleep} />}
      {weekdays && <WeekdayCard pattern={weekdays} />}
      {intensity.direction && <ComparisonCard name="intensity" comparison={intensity} />}
      {tracks.map((track) => (
        <QuitRunCard key={track.quitPlan.id} track={track} />
      ))}
      {pendingStatuses.length > 0 && (
        <FindingCard topic={t('pendingTopic')} finding={t('pending')}>
          <PatternStatusList statuses={pendingStatuses} />
        </FindingCard>
      )}
    </>
  );
}

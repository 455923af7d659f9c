import { getLocalDate } from '@leeward/domain/localDate';
import { getRunInstant } from '@leeward/domain/milestones';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { Banner, Sheet } from '../../ui';
import { MessageCard } from '../MessageCard';

function MilestoneStatus({ track, milestoneState: { threshold, status, reachedAt } }) {
  const { t } = useTranslation('journey');
  const { formatDate } = useFormatters();

  if (status !== 'upcoming') {
    const message = reachedAt
      ? t(`milestone.${status}On`, { date: formatDate(getLocalDate(reachedAt)) })
      : t('milestone.reached');
    return <Banner variant="accent" icon="award" message={message} />;
  }
  if (!track.quitPlan) {
    const count = threshold - track.currentDayCount;
    return <Banner icon="flag" message={t('milestone.remainingActiveDays', { count })} />;
  }
  const run = track.runs.at(-1) ?? { startedAt: track.quitPlan.quitAt };
  const date = formatDate(getLocalDate(getRunInstant(run, threshold)));
  return <Banner icon="calendar" message={t('milestone.dueOn', { date })} />;
}

export function MilestoneSheet({ track, milestoneState, onClose }) {
  const { t } = useTranslation('journey');
  const { threshold } = milestoneState;
  return (
    <Sheet title={t('milestone.title', { threshold })} isOpen onClose={onClose}>
      <MessageCard
        overline={track.title}
        title={t(`milestones.days.${threshold}.title`)}
        message={t(`milestones.days.${threshold}.message`)}
      />
      <MilestoneStatus track={track} milestoneState={milestoneState} />
    </Sheet>
  );
}

import { listMilestoneStates } from '@leeward/domain/milestones';
import { calculateMilestoneProgress } from '@leeward/domain/quitProgress';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../stores/recordHooks';
import { useFormatters } from '../common/useFormatters';
import { Card, Column, Divider, ProgressBar, Row, Text } from '../ui';
import { MilestoneNode } from './MilestoneNode';
import { SectionHeading } from './SectionHeading';

function CountProgress({ kind, count }) {
  const { t } = useTranslation('journey');
  const { formatNumber } = useFormatters();
  const milestones = useRecords('milestones');
  const states = listMilestoneStates({ milestones, kind, count });
  const { nextThreshold } = calculateMilestoneProgress({ kind, count });
  const title = t(`counts.${kind}`, { count, number: formatNumber(count) });
  const caption = nextThreshold ? t('counts.next', { nextThreshold }) : t('counts.complete');

  return (
    <Column gap="sm" accessible role="group" aria-label={`${title}, ${caption}`}>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Row>
      <Row gap="xs" aria-hidden>
        {states.map(({ threshold, status }, index) => {
          const previousThreshold = states[index - 1]?.threshold ?? 0;
          const ratio = (count - previousThreshold) / (threshold - previousThreshold);
          return (
            <Fragment key={threshold}>
              <Column isFlexible>
                <ProgressBar label={title} ratio={ratio} color="accent" />
              </Column>
              <MilestoneNode threshold={threshold} status={status} />
            </Fragment>
          );
        })}
      </Row>
    </Column>
  );
}

export function CountMilestones() {
  const { t } = useTranslation('journey');
  const completedSessions = useRecords('flowSessions').filter(({ state }) => state === 'completed');
  const dailySignals = useRecords('dailySignals');
  return (
    <>
      <SectionHeading title={t('counts.title')} />
      <Card>
        <CountProgress kind="flows" count={completedSessions.length} />
        <Divider />
        <CountProgress kind="checkins" count={dailySignals.length} />
      </Card>
    </>
  );
}

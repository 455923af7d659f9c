import { MIN_PULSE_CONTRIBUTOR_COUNT } from '@leeward/domain/pulse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePulse } from '../../stores/account/usePulse';
import {
  Button,
  Card,
  Column,
  DRAWINGS,
  EmptyState,
  ListRow,
  ProgressBar,
  Row,
  Sheet,
  Skeleton,
  Text,
} from '../ui';
import { SkyCard } from './SkyCard';
import { useFormatters } from './useFormatters';

function PulseTotal({ value, label }) {
  const { formatNumber } = useFormatters();
  return (
    <Column isFlexible accessible>
      <Text variant="display">{formatNumber(value)}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

function PulseTotals({ pulse }) {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const betterText = t('pulse.better', { percent: Math.round(pulse.betterPct) });
  return (
    <>
      <SkyCard overline={t('pulse.period', { date: formatDate(pulse.date, 'short') })}>
        <Row gap="lg" style={styles.totalRow}>
          <PulseTotal
            value={pulse.flowsCompleted}
            label={t('pulse.flows', { count: pulse.flowsCompleted })}
          />
          <PulseTotal
            value={pulse.checkins}
            label={t('pulse.checkins', { count: pulse.checkins })}
          />
        </Row>
      </SkyCard>
      {pulse.betterPct !== null && (
        <Card>
          <Text variant="bodyStrong">{betterText}</Text>
          <ProgressBar label={betterText} ratio={pulse.betterPct / 100} />
        </Card>
      )}
    </>
  );
}

function PulseDetails({ query }) {
  const { t } = useTranslation('account');
  if (query.data?.pulse) return <PulseTotals pulse={query.data.pulse} />;
  if (query.data) {
    return (
      <EmptyState
        drawing={DRAWINGS.pulse}
        title={t('pulse.gatheringTitle')}
        message={t('pulse.gatheringMessage')}
      />
    );
  }
  return (
    <EmptyState
      drawing={DRAWINGS.cloud}
      title={t('pulse.unavailableTitle')}
      message={t('common:errors.network_error')}
    >
      <Button
        label={t('common:retry')}
        variant="secondary"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

function usePulseSummary({ data }) {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormatters();
  if (!data) return t('pulse.unavailable');
  if (!data.pulse) return t('pulse.gathering');

  const { checkins, flowsCompleted, betterPct } = data.pulse;
  if (betterPct === null) {
    return t('pulse.checkinSummary', { count: checkins, total: formatNumber(checkins) });
  }
  return t('pulse.flowSummary', {
    total: formatNumber(flowsCompleted),
    percent: Math.round(betterPct),
  });
}

/** The Community Pulse row of Home, with its detail sheet. */
export function CommunityPulse() {
  const { t } = useTranslation('account');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = usePulse();
  const summary = usePulseSummary(query);

  if (query.isLoading && !query.isFetched) return <Skeleton heights={[68]} />;
  return (
    <>
      <ListRow
        icon="activity"
        title={t('pulse.rowTitle')}
        subtitle={summary}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('pulse.title')} onClose={() => setIsSheetOpen(false)}>
        <PulseDetails query={query} />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('pulse.privacy', { count: MIN_PULSE_CONTRIBUTOR_COUNT })}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  totalRow: { alignItems: 'flex-start' },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../stores/recordHooks';
import { Column, ListRow, SPACING, Text } from '../ui';
import { ExerciseCard } from './cards/ExerciseCard';
import { FlowCountCard } from './cards/FlowCountCard';
import { LabelCountCard } from './cards/LabelCountCard';
import { OutcomeCard } from './cards/OutcomeCard';
import { OverviewCard } from './cards/OverviewCard';
import { RecoveryPatterns } from './cards/RecoveryPatterns';
import { RiskWindowCard } from './cards/RiskWindowCard';
import { SignalTrends } from './cards/SignalTrends';
import { StreakCard } from './cards/StreakCard';
import { WatchCard } from './cards/WatchCard';

function SectionHeading({ title, subtitle }) {
  return (
    <Column style={styles.sectionHeading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Column>
  );
}

/** `statistics` is the result of `calculateStatistics`. */
export const StatsReport = memo(function StatsReport({ statistics, isPremium }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const { isStreakVisible } = usePreferences();
  const { period, patterns, checkInCount } = statistics;
  const patternSource = t(patterns.isWholeHistory ? 'source.history' : 'source.range');

  return (
    <>
      <OverviewCard statistics={statistics} />
      <FlowCountCard flows={statistics.flows} period={period} />
      <OutcomeCard outcomes={statistics.outcomes} />
      <RiskWindowCard risk={patterns.risk} sourceText={patternSource} isPremium={isPremium} />
      <LabelCountCard kind="triggers" labelCounts={statistics.triggers} />
      <ExerciseCard exercises={statistics.exercises} />
      {statistics.watch.sessionCount > 0 && <WatchCard watch={statistics.watch} />}

      <SectionHeading title={t('daily.title')} subtitle={t('daily.subtitle')} />
      {isStreakVisible && <StreakCard streak={statistics.streak} />}
      <SignalTrends trends={statistics.trends} checkInCount={checkInCount} period={period} />
      <LabelCountCard kind="bodySignals" labelCounts={statistics.bodySignals} />

      <SectionHeading title={t('patterns.title')} subtitle={patternSource} />
      <RecoveryPatterns patterns={patterns} isPremium={isPremium} />

      <ListRow
        icon="clock"
        title={t('history.link')}
        subtitle={t('history.linkHint')}
        onPress={() => navigation.navigate('History')}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('footnote')}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({ sectionHeading: { marginTop: SPACING.lg } });

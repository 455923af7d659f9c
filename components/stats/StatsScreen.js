import { FREE_STATS_RANGE, STATS_RANGES } from '@leeward/domain/stats/periods';
import { calculateStatistics } from '@leeward/domain/stats/statistics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalDate } from '../../stores/deviceHooks';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { DRAWINGS, EmptyState, IconButton, Screen, SegmentedControl, StackHeader } from '../ui';
import { CheckInButton } from './CheckInButton';
import { StatsReport } from './StatsReport';
import { useFocusedRecords } from './useFocusedRecords';

export function StatsScreen({ navigation, route }) {
  const { t } = useTranslation('stats');
  const { isPremium } = useEntitlement();
  const records = useFocusedRecords();
  const localDate = useLocalDate();
  const isRangeLocked = (value) => !isPremium && value !== FREE_STATS_RANGE;
  // A locked range stays requested, so that it opens when the user returns with Premium. It is
  // kept in the route because signing in mounts this screen anew.
  const requestedRange = route.params?.range ?? FREE_STATS_RANGE;
  const range = isRangeLocked(requestedRange) ? FREE_STATS_RANGE : requestedRange;
  const statistics = useMemo(
    () => calculateStatistics({ records, range, localDate }),
    [records, range, localDate],
  );

  function selectRange(value) {
    navigation.setParams({ range: value });
    if (isRangeLocked(value)) navigation.navigate('Paywall', { feature: 'stats' });
  }

  if (!statistics.hasRecords) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <EmptyState drawing={DRAWINGS.chart} title={t('empty.title')} message={t('empty.message')}>
          <CheckInButton />
        </EmptyState>
      </Screen>
    );
  }

  const rangeOptions = STATS_RANGES.map((value) => ({
    value,
    label: t(`ranges.${value}`),
    ...(isRangeLocked(value) && { icon: 'lock', hint: t('ranges.lockedHint') }),
  }));
  const historyButton = (
    <IconButton
      icon="clock"
      label={t('history.title')}
      onPress={() => navigation.navigate('History')}
    />
  );
  return (
    <Screen header={<StackHeader title={t('title')} actions={historyButton} />}>
      <SegmentedControl
        label={t('ranges.label')}
        options={rangeOptions}
        value={range}
        onChange={selectRange}
      />
      <StatsReport statistics={statistics} isPremium={isPremium} />
    </Screen>
  );
}

import { addDays } from '@leeward/domain/localDate';
import { groupHistoryByDate, HISTORY_FILTERS } from '@leeward/domain/stats/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useLocalDate } from '../../../stores/deviceHooks';
import { useFormatters } from '../../common/useFormatters';
import {
  Divider,
  DRAWINGS,
  EmptyState,
  Overline,
  Screen,
  SegmentedControl,
  SPACING,
  StackHeader,
} from '../../ui';
import { CheckInButton } from '../CheckInButton';
import { useFocusedRecords } from '../useFocusedRecords';
import { HistoryRow } from './HistoryRow';

function DateHeading({ date, localDate }) {
  const { t } = useTranslation('stats');
  const { formatDate } = useFormatters();

  function getText() {
    if (date === localDate) return t('history.today');
    if (date === addDays(localDate, -1)) return t('history.yesterday');
    const isCurrentYear = date.slice(0, 4) === localDate.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'long' : 'medium');
  }

  return (
    <Overline role="heading" style={styles.dateHeading}>
      {getText()}
    </Overline>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('stats', { keyPrefix: 'history' });
  const records = useFocusedRecords();
  const localDate = useLocalDate();
  const [filter, setFilter] = useState('all');
  const sections = useMemo(
    () =>
      groupHistoryByDate(records, filter).map(({ date, entries }) => ({
        key: date,
        data: entries,
      })),
    [records, filter],
  );

  return (
    <Screen header={<StackHeader title={t('title')} />} isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={(entry) => entry.record.id}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        renderSectionHeader={({ section }) => (
          <DateHeading date={section.key} localDate={localDate} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <SegmentedControl
            label={t('filterLabel')}
            options={HISTORY_FILTERS.map((value) => ({ value, label: t(`${value}.filter`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        ListEmptyComponent={
          <EmptyState
            drawing={DRAWINGS.path}
            title={t(`${filter}.emptyTitle`)}
            message={t(`${filter}.emptyMessage`)}
          >
            {filter !== 'flowSessions' && <CheckInButton />}
          </EmptyState>
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  dateHeading: { paddingTop: SPACING.xl },
});

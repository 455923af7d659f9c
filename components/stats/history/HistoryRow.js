import { getEntryTime } from '@leeward/domain/stats/history';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../common/useFormatters';
import { FaceIcon, Icon, ListRow, MIN_TARGET_SIZE, RADIUS, useAppearance } from '../../ui';
import { OUTCOME_STYLES } from '../outcomeStyles';
import { getEntryTitleKey, getFlowResultKey } from './entryTextKeys';

const NEUTRAL_STYLE = { color: 'text', surfaceColor: 'surfaceSecondary' };

function EntryTile({ entry: { collection, record } }) {
  const { colors } = useAppearance();
  const outcomeStyle = record.state === 'completed' ? OUTCOME_STYLES[record.outcome] : null;
  const { color, surfaceColor } = outcomeStyle ?? NEUTRAL_STYLE;
  return (
    <View style={[styles.tile, { backgroundColor: colors[surfaceColor] }]}>
      {collection === 'dailySignals' ? (
        <FaceIcon level={record.mood} size={26} />
      ) : (
        <Icon name={record.source === 'watch' ? 'watch' : 'wind'} color={color} />
      )}
    </View>
  );
}

function describeEntry(t, { collection, record }) {
  if (collection === 'dailySignals') {
    const mood = t(`options:moods.${record.mood}`);
    return t('history.checkInSummary', { mood, craving: record.craving });
  }
  const { intensityStart, intensityEnd } = record;
  const result = t(getFlowResultKey(record));
  const isRated = intensityStart !== null && intensityEnd !== null;
  if (!isRated || intensityStart === intensityEnd) return result;
  return t('history.flowSummary', { result, intensityStart, intensityEnd });
}

export const HistoryRow = memo(function HistoryRow({ entry }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const params = { collection: entry.collection, recordId: entry.record.id };
  return (
    <ListRow
      title={t(getEntryTitleKey(entry))}
      subtitle={`${formatTime(getEntryTime(entry))} · ${describeEntry(t, entry)}`}
      leading={<EntryTile entry={entry} />}
      onPress={() => navigation.navigate('HistoryEntry', params)}
    />
  );
});

const styles = StyleSheet.create({
  tile: {
    width: MIN_TARGET_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});

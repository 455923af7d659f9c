import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../common/useFormatters';
import { Column, Row, Text } from '../ui';

export function Figure({ label, value, unit }) {
  const valueText = unit ? `${value} ${unit}` : value;
  return (
    <Column accessible role="group" aria-label={`${label}, ${valueText}`} style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Row gap="xs" style={styles.value}>
        <Text variant="heading">{value}</Text>
        {unit && <Text variant="caption">{unit}</Text>}
      </Row>
    </Column>
  );
}

function DayFigure({ label, count }) {
  const { t } = useTranslation('journey');
  const { formatNumber } = useFormatters();
  return <Figure label={label} value={formatNumber(count)} unit={t('dayUnit', { count })} />;
}

/** The best run and the total of `track`, followed by the Figure in `children`. */
export function TrackFigures({ track, children }) {
  const { t } = useTranslation('journey');
  return (
    <Row gap="md" isWrapping>
      <DayFigure label={t('summary.bestRun')} count={track.maxDayCount} />
      <DayFigure label={t('summary.total')} count={track.totalDayCount} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 }, value: { alignItems: 'baseline' } });

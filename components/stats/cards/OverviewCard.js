import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkyCard } from '../../common/SkyCard';
import { useFormatters } from '../../common/useFormatters';
import { Column, Row, Text } from '../../ui';

// Three longer numbers run together on a small phone in the display size.
const MAX_DISPLAY_SIZE_COUNT = 99;

export function OverviewCard({ statistics: { period, flows, checkInCount, activeDateCount } }) {
  const { t } = useTranslation('stats', { keyPrefix: 'overview' });
  const { formatDate, formatNumber } = useFormatters();
  const counts = { flows: flows.totalCount, checkIns: checkInCount, activeDays: activeDateCount };
  const variant = Math.max(...Object.values(counts)) > MAX_DISPLAY_SIZE_COUNT ? 'title' : 'display';
  const dateStyle = period.bucketUnit === 'month' ? 'medium' : 'short';
  const periodText = t('period', {
    startDate: formatDate(period.startDate, dateStyle),
    endDate: formatDate(period.endDate, dateStyle),
  });

  return (
    <SkyCard overline={periodText}>
      <Row gap="xs" isWrapping>
        {Object.entries(counts).map(([name, count]) => (
          <Column key={name} accessible style={styles.figure}>
            <Text variant={variant}>{formatNumber(count)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(name, { count })}
            </Text>
          </Column>
        ))}
      </Row>
    </SkyCard>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });

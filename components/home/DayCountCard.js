import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../common/useFormatters';
import { Column, Text } from '../ui';
import { GridCard } from './GridCard';

/** `children` is a small graphic between the count and the caption. */
export function DayCountCard({ title, dayCount, caption, onPress, children }) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  return (
    <GridCard label={t('counterLabel', { title, count: dayCount, caption })} onPress={onPress}>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {title}
        </Text>
        <Text variant="title">
          {formatNumber(dayCount)}
          <Text variant="title" style={styles.unit}>
            {` ${t('dayUnit', { count: dayCount })}`}
          </Text>
        </Text>
      </Column>
      <View aria-hidden style={styles.graphic}>
        {children}
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </GridCard>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: 19 },
  graphic: { height: 14, justifyContent: 'center' },
});

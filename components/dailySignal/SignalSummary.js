import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOptionLabel } from '../common/useOptionLabel';
import { Card, Column, Divider, IconButton, Overline, Row, SPACING, Text } from '../ui';

function Rating({ label, valueText }) {
  return (
    <Column accessible style={styles.rating}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{valueText}</Text>
    </Column>
  );
}

export function SignalSummary({ signal, onEdit }) {
  const { t } = useTranslation('dailySignal');
  const getOptionLabel = useOptionLabel();
  const bodySignalLabels = signal.bodySignals.map((value) => getOptionLabel('bodySignals', value));
  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Overline role="heading">{t('result.answers')}</Overline>
        <IconButton icon="edit-2" label={t('result.edit')} onPress={onEdit} />
      </Row>
      <Row isWrapping>
        <Rating label={t('form.mood')} valueText={t(`options:moods.${signal.mood}`)} />
        <Rating
          label={t('form.craving')}
          valueText={t('common:slider.value', { value: signal.craving })}
        />
        <Rating label={t('form.sleep')} valueText={t(`options:sleep.${signal.sleep}`)} />
      </Row>
      {bodySignalLabels.length > 0 && (
        <Text color="textSecondary">{bodySignalLabels.join(' · ')}</Text>
      )}
      {signal.note && (
        <>
          <Divider />
          <Text>{signal.note}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  rating: { flexGrow: 1 },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWeekdays } from '../common/useWeekdays';
import {
  Card,
  InlineError,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useStyles,
} from '../ui';
import { useDaysText } from './useDaysText';

export function WeekdayPicker({ days, error, onChange }) {
  const { t } = useTranslation('reminders');
  const styles = useStyles(buildStyles);
  const { weekdays, formatWeekday } = useWeekdays();
  const formatDays = useDaysText();

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{t('editor.days')}</Text>
        <Text color="textSecondary">{formatDays(days)}</Text>
      </Row>
      <View style={styles.days}>
        {weekdays.map((day) => {
          const isSelected = days.includes(day);
          return (
            <Touchable
              isSmall
              key={day}
              role="checkbox"
              label={formatWeekday(day, 'weekday')}
              aria-checked={isSelected}
              onPress={() =>
                onChange(isSelected ? days.filter((other) => other !== day) : [...days, day])
              }
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                  {formatWeekday(day, 'narrowWeekday')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <InlineError message={error} />
    </Card>
  );
}

const buildStyles = (colors) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  target: {
    width: '14.28%',
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '../../stores/deviceHooks';
import { useRecordActions } from '../../stores/recordHooks';
import { useFormatters } from '../common/useFormatters';
import { Button, Card, Column, Icon, RADIUS, Row, Sheet, Text, useStyles } from '../ui';

function DayMarker({ date, isActive }) {
  const { t } = useTranslation('home');
  const styles = useStyles(buildStyles);
  const { formatDate } = useFormatters();
  const label = t(isActive ? 'streak.activeDay' : 'streak.inactiveDay', {
    weekday: formatDate(date, 'weekday'),
  });
  return (
    <Column gap="sm" accessible role="img" aria-label={label}>
      <View style={[styles.marker, isActive && styles.activeMarker]}>
        {isActive && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {formatDate(date, 'narrowWeekday')}
      </Text>
    </Column>
  );
}

export function StreakSheet({ weekActivity, isOpen, onClose }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const showToast = useToast();
  const { updatePreferences } = useRecordActions();

  function openStats() {
    onClose();
    navigation.navigate('Stats');
  }

  function hideStreak() {
    updatePreferences({ isStreakVisible: false });
    showToast(t('streak.hidden'));
  }

  return (
    <Sheet title={t('streak.sheetTitle')} isOpen={isOpen} onClose={onClose}>
      <Card>
        <Row gap="xs" justify="space-between">
          {weekActivity.map((day) => (
            <DayMarker key={day.date} {...day} />
          ))}
        </Row>
      </Card>
      <Text color="textSecondary">{t('streak.explanation')}</Text>
      <Button label={t('streak.stats')} onPress={openStats} />
      <Button label={t('streak.hide')} variant="plain" onPress={hideStreak} />
    </Sheet>
  );
}

const buildStyles = (colors) => ({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  activeMarker: { backgroundColor: colors.accent },
});

import { getRiskReminderTime } from '@leeward/domain/riskWindows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../stores/recordHooks';
import { Button } from '../ui';
import { useFormatters } from './useFormatters';

/** Opens a new reminder shortly before `riskWindow`, or the reminder that is already at that time. */
export function RiskReminderButton({ riskWindow }) {
  const { t } = useTranslation('stats', { keyPrefix: 'risk' });
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const time = getRiskReminderTime(riskWindow);
  const reminder = useRecords('reminders').find((candidate) => candidate.time === time);
  const params = reminder ? { reminderId: reminder.id } : { time };
  return (
    <Button
      label={t(reminder ? 'editReminder' : 'addReminder', { time: formatTime(time) })}
      icon="bell"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('ReminderEditor', params)}
    />
  );
}

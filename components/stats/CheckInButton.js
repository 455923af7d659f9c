import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLocalDate } from '../../stores/deviceHooks';
import { useRecords } from '../../stores/recordHooks';
import { Button } from '../ui';

/** Opens Daily Signal. It renders nothing once today has a check-in. */
export function CheckInButton(props) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const hasCheckedIn = useRecords('dailySignals').some((signal) => signal.date === localDate);
  if (hasCheckedIn) return null;
  return (
    <Button label={t('checkIn')} onPress={() => navigation.navigate('DailySignal')} {...props} />
  );
}

import { addDays, getLocalDate } from '@leeward/domain/localDate';
import { listOccurrences } from '@leeward/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../stores/deviceHooks';
import { usePreferences, useRecords } from '../../stores/recordHooks';
import { SkyCard } from '../common/SkyCard';
import { useFormatters } from '../common/useFormatters';
import { Text } from '../ui';

function useNextReminderText() {
  const { t } = useTranslation('reminders');
  const { formatDate, formatInstantTime } = useFormatters();
  const now = useNow();
  const reminders = useRecords('reminders');
  const dailySignals = useRecords('dailySignals');
  const { quietStart, quietEnd } = usePreferences();

  const [occurrence] = listOccurrences({ reminders, dailySignals, quietStart, quietEnd, now });
  if (!occurrence) return t('next.none');

  const today = getLocalDate(now);
  const date = getLocalDate(occurrence.notifyAt);
  const time = formatInstantTime(occurrence.notifyAt);
  if (date === today) return t('next.today', { time });
  if (date === addDays(today, 1)) return t('next.tomorrow', { time });
  return t('next.later', { weekday: formatDate(date, 'weekday'), time });
}

export function NextReminderCard() {
  const { t } = useTranslation('reminders');
  const nextReminderText = useNextReminderText();
  return (
    <SkyCard overline={t('next.overline')}>
      <Text variant="title">{nextReminderText}</Text>
    </SkyCard>
  );
}

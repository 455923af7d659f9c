import { findWeekdayPreset } from '@leeward/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useWeekdays } from '../common/useWeekdays';

/** Returns `formatDays(days)`, which names a reminder's days, as "Every day" or "Fri, Sat". */
export function useDaysText() {
  const { t } = useTranslation('reminders');
  const { weekdays, formatWeekday } = useWeekdays();

  return function formatDays(days) {
    const preset = findWeekdayPreset(days);
    if (preset) return t(`days.${preset}`);
    return weekdays
      .filter((day) => days.includes(day))
      .map((day) => formatWeekday(day, 'shortWeekday'))
      .join(', ');
  };
}

import { addDays } from '@leeward/domain/localDate';
import { findWeekdayPreset, WEEKDAY_PRESETS } from '@leeward/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../common/useFormatters';

const REFERENCE_SUNDAY = '2023-01-01';
// The locale numbers weekdays from 1 for Sunday.
const DEFAULT_FIRST_WEEKDAY = 2;

/** Returns `weekdays` in the order of the device's calendar, with functions that name them. */
export function useWeekdays() {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const firstWeekday = useServices().locale.getLocale().firstWeekday ?? DEFAULT_FIRST_WEEKDAY;
  const weekdays = WEEKDAY_PRESETS.everyDay.map((offset) => (firstWeekday - 1 + offset) % 7);
  const formatWeekday = (day, style) => formatDate(addDays(REFERENCE_SUNDAY, day), style);

  function formatDays(days) {
    const preset = findWeekdayPreset(days);
    if (preset) return t(`days.${preset}`);
    return weekdays
      .filter((day) => days.includes(day))
      .map((day) => formatWeekday(day, 'shortWeekday'))
      .join(', ');
  }

  return { weekdays, formatWeekday, formatDays };
}

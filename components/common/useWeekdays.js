import { addDays } from '@leeward/domain/localDate';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from './useFormatters';

const REFERENCE_SUNDAY = '2023-01-01';
// The locale numbers weekdays from 1 for Sunday, so this is Monday.
const DEFAULT_FIRST_WEEKDAY = 2;

/** Returns `weekdays` (0 is Sunday) in the order of the device's calendar, and their formatter. */
export function useWeekdays() {
  const { formatDate } = useFormatters();
  const firstWeekday = useServices().locale.getLocale().firstWeekday ?? DEFAULT_FIRST_WEEKDAY;
  return {
    weekdays: Array.from({ length: 7 }, (_, index) => (firstWeekday - 1 + index) % 7),
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
  };
}

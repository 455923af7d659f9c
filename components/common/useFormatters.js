import { getLocalTime } from '@leeward/domain/localDate';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
};

// Constructing an Intl.DateTimeFormat costs far more than formatting with it.
const dateTimeFormats = new Map();

function formatInUtc(languageTag, options, instant) {
  const key = JSON.stringify([languageTag, options]);
  if (!dateTimeFormats.has(key)) {
    dateTimeFormats.set(key, new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }));
  }
  return dateTimeFormats.get(key).format(new Date(instant));
}

function createFormatters({ languageTag, uses24hourClock }) {
  const hourOptions = { hour: 'numeric' };
  if (typeof uses24hourClock === 'boolean') hourOptions.hourCycle = uses24hourClock ? 'h23' : 'h12';

  const formatTime = (time) =>
    formatInUtc(languageTag, { ...hourOptions, minute: '2-digit' }, `2000-01-01T${time}:00Z`);

  return {
    /** Formats a `YYYY-MM-DD` date. `style` is a key of DATE_STYLES. */
    formatDate: (date, style = 'medium') => formatInUtc(languageTag, DATE_STYLES[style], date),
    /** Formats an `HH:mm` time. */
    formatTime,
    /** Formats the time of day of `instant` in the time zone of the device. */
    formatInstantTime: (instant) => formatTime(getLocalTime(instant)),
    /** Formats an hour 0–23, as "8 pm" or "20:00". */
    formatHour(hour) {
      const time = `${String(hour).padStart(2, '0')}:00`;
      return uses24hourClock === false
        ? formatInUtc(languageTag, hourOptions, `2000-01-01T${time}:00Z`)
        : formatTime(time);
    },
    formatNumber: (value) => value.toLocaleString(languageTag),
    formatMoney(amount, currency) {
      const wholeAmountOptions = Number.isInteger(amount) && {
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      };
      return amount.toLocaleString(languageTag, {
        style: 'currency',
        currency,
        ...wholeAmountOptions,
      });
    },
  };
}

/** Returns functions that format dates, times, numbers and money in the device's locale. */
export function useFormatters() {
  const { locale } = useServices();
  return useMemo(() => createFormatters(locale.getLocale()), [locale]);
}

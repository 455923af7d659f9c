import { getCalendars, getLocales } from 'expo-localization';

export function createLocaleService() {
  return {
    /** Every field except `languageTag` can be null. `firstWeekday` is 1 for Sunday. */
    getLocale() {
      const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
      const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
      return {
        languageTag,
        regionCode,
        currencyCode,
        decimalSeparator,
        uses24hourClock,
        firstWeekday,
        timeZone,
      };
    },
  };
}

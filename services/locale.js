import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

function readLocale() {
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
}

export function createLocaleService() {
  // A read makes two blocking native calls, and the user leaves the app to change a setting.
  let cachedLocale = null;
  AppState.addEventListener('change', () => {
    cachedLocale = null;
  });

  return {
    /** Every field except `languageTag` can be null. `firstWeekday` is 1 for Sunday. */
    getLocale() {
      cachedLocale ??= readLocale();
      return cachedLocale;
    },
  };
}

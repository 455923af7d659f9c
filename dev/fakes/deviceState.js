import { createStore } from 'zustand/vanilla';

export function createFakeNetworkService() {
  const store = createStore(() => ({ isOffline: false }));
  return {
    isOffline: () => store.getState().isOffline,
    subscribe: store.subscribe,
    setOffline: (isOffline) => store.setState({ isOffline }),
  };
}

export function createFakeAppStateService() {
  const store = createStore(() => 'active');
  return { getStatus: store.getState, subscribe: store.subscribe, setStatus: store.setState };
}

export function createFakeLocaleService(overrides) {
  return {
    getLocale: () => ({
      languageTag: 'en-GB',
      regionCode: 'GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
      uses24hourClock: false,
      firstWeekday: 2,
      timeZone: 'UTC',
      ...overrides,
    }),
  };
}

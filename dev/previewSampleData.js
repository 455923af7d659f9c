import { getStorageKey } from '../stores/namespacedStorage';
import { buildSampleHistory } from './sampleHistory';
import { buildStorageItems } from './storageItems';

/**
 * Replaces the guest's records with the sample history when the page is opened at `/?sample-data`,
 * or at `/?sample-data=<dayCount>`. It must run before the app reads its storage.
 */
export function loadRequestedSampleData({ clock }) {
  const parameter = new URLSearchParams(window.location.search).get('sample-data');
  if (parameter === null) return;

  const dayCount = parameter === '' ? undefined : Number(parameter);
  const records = buildSampleHistory({ now: clock.getNow(), dayCount });
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(getStorageKey('guest', 'records/'))) localStorage.removeItem(key);
  }
  for (const [key, text] of buildStorageItems({ records })) localStorage.setItem(key, text);

  // Without the parameter, a reload keeps the changes that were made since.
  window.history.replaceState(null, '', window.location.pathname);
}

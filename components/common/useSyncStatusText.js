import { getElapsedMs, getLocalDate, HOUR_MS, MINUTE_MS } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../stores/account/useSyncStatus';
import { useNow } from '../../stores/deviceHooks';
import { useFormatters } from './useFormatters';

/** Returns one short line on the state of sync, such as "Synced just now". */
export function useSyncStatusText() {
  const { t } = useTranslation('account');
  const { formatDate, formatInstantTime } = useFormatters();
  const { status, rejectedCount, lastSyncedAt } = useSyncStatus();
  const now = useNow();
  if (status !== 'synced') return t(`sync.${status}`, { count: rejectedCount });

  const elapsedMs = getElapsedMs(lastSyncedAt, now);
  if (elapsedMs < MINUTE_MS) return t('sync.justNow');
  if (elapsedMs < HOUR_MS)
    return t('sync.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });

  const syncDate = getLocalDate(lastSyncedAt);
  return syncDate === getLocalDate(now)
    ? t('sync.atTime', { time: formatInstantTime(lastSyncedAt) })
    : t('sync.onDate', { date: formatDate(syncDate, 'short') });
}

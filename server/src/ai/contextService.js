import {
  AI_ACTIVITY_DAY_COUNT,
  summarizeActivity,
  summarizePreferences,
} from '@leeward/domain/aiContext';
import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { DEFAULT_PROFILE } from '@leeward/domain/records/defaults';
import { HttpError } from '../http/errors.js';
import { listRecords } from '../sync/repository.js';
import {
  listLatestLapses,
  listRecentDailySignals,
  listRecentFlowSessions,
} from './contextRepository.js';

/** Resolves to the synced preferences. Throws a 403 HttpError unless they and `aiConsent` both consent. */
export async function requireConsent({ database }, { userId, aiConsent }) {
  const [preferences] = await listRecords(database, { userId, collection: 'preferences' });
  if (!aiConsent || !preferences?.aiConsent) {
    const message = 'aiConsent must be true in the request and in the synced preferences';
    throw new HttpError(403, 'ai_consent_required', message);
  }
  return preferences;
}

async function loadActivity({ clock, database }, { userId, behaviours }) {
  const now = clock.getNow();
  const since = addMilliseconds(now, -AI_ACTIVITY_DAY_COUNT * DAY_MS);
  return summarizeActivity({
    behaviours,
    flowSessions: await listRecentFlowSessions(database, { userId, since }),
    dailySignals: await listRecentDailySignals(database, { userId, since }),
    quitPlans: await listRecords(database, { userId, collection: 'quitPlans' }),
    lapses: await listLatestLapses(database, userId),
    now,
  });
}

/**
 * Resolves to `{ preferences, activity }`, which is all that the model learns about the user.
 * `activity` is null unless the request and the synced preferences both allow sharing.
 */
export async function loadContext(services, { userId, aiConsent, aiDataSharing }) {
  const preferences = await requireConsent(services, { userId, aiConsent });
  const [profile = DEFAULT_PROFILE] = await listRecords(services.database, {
    userId,
    collection: 'profiles',
  });
  const isSharing = aiDataSharing && preferences.aiDataSharing;
  const { behaviours } = profile;
  return {
    preferences: summarizePreferences({ profile, preferences }),
    activity: isSharing ? await loadActivity(services, { userId, behaviours }) : null,
  };
}

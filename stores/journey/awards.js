import { calculateAchievementMetrics } from '@leeward/domain/achievementMetrics';
import { listAchievementProgress } from '@leeward/domain/achievements';
import { buildCelebration } from '@leeward/domain/celebration';
import { hasRecentDistress } from '@leeward/domain/distress';
import { listReachedMilestones } from '@leeward/domain/milestones';
import { listQuitTracks } from '@leeward/domain/quitProgress';
import { selectProfile } from '../recordStore';

// Every phone of an account derives the same awards, and sync keeps the version with the later
// updatedAt. A new award gets this one, so it never replaces a version that was celebrated.
const NEW_AWARD_UPDATED_AT = '2000-01-01T00:00:00.000Z';

function selectQuitTracks(recordState, now) {
  const { quitPlans, lapses } = recordState.records;
  const { behaviours } = selectProfile(recordState);
  return listQuitTracks({ behaviours, quitPlans, lapses, now });
}

/** Returns the result of `listAchievementProgress` for a state of the record store. */
export function selectAchievementProgress({ recordState, whyVideo, now }) {
  const { records } = recordState;
  const metrics = calculateAchievementMetrics({
    records,
    quitTracks: selectQuitTracks(recordState, now),
    hasWhyVideo: Boolean(whyVideo),
  });
  return listAchievementProgress({ metrics, achievements: records.achievements });
}

function insertMissingAwards({ recordState, collection, awards }) {
  const entries = awards
    .filter((award) => !recordState.getEntry(collection, award.id))
    .map((record) => ({ id: record.id, record, updatedAt: NEW_AWARD_UPDATED_AT, isDirty: true }));
  if (entries.length > 0) recordState.putEntries(collection, entries);
}

/** Stores each Milestone and Achievement that the records have earned and that is not stored yet. */
export function storeEarnedAwards({ services: { clock }, recordStore, valueStore }) {
  const now = clock.getNow();
  const recordState = recordStore.getState();
  const { whyVideo } = valueStore.getState().values;
  const quitTracks = selectQuitTracks(recordState, now);

  const milestones = listReachedMilestones({ ...recordState.records, quitTracks });
  const achievements = selectAchievementProgress({ recordState, whyVideo, now })
    .filter((progress) => progress.isUnlocked)
    .map(({ code }) => ({ id: code, code, unlockedAt: now, isCelebrated: false }));

  insertMissingAwards({ recordState, collection: 'milestones', awards: milestones });
  insertMissingAwards({ recordState, collection: 'achievements', awards: achievements });
}

// Recording a lapse is a hard moment too, even if the lapse occurred days earlier.
function listLapseInstants(recordState) {
  return recordState
    .listEntries('lapses')
    .flatMap(({ record, updatedAt }) => (record ? [record.occurredAt, updatedAt] : []));
}

/** Marks the uncelebrated awards of `collection` as celebrated, and returns them. */
function markAwardsCelebrated(recordState, collection) {
  const awards = recordState.records[collection]
    .filter((award) => !award.isCelebrated)
    .map((award) => ({ ...award, isCelebrated: true }));
  if (awards.length > 0) recordState.saveRecords(collection, awards);
  return awards;
}

/**
 * Returns the celebration that is due and marks its awards, so that no later call returns it again.
 * Returns null if there is none. After recent distress it returns null and the awards stay pending.
 */
export function claimCelebration(stores) {
  storeEarnedAwards(stores);
  const now = stores.services.clock.getNow();
  const recordState = stores.recordStore.getState();
  const lapseInstants = listLapseInstants(recordState);
  if (hasRecentDistress({ ...recordState.records, lapseInstants, now })) return null;

  return buildCelebration({
    milestones: markAwardsCelebrated(recordState, 'milestones'),
    achievements: markAwardsCelebrated(recordState, 'achievements'),
    quitTracks: selectQuitTracks(recordState, now),
  });
}

import { addDays } from '@leeward/domain/localDate';
import { MIN_PULSE_CONTRIBUTOR_COUNT, PULSE_DAY_COUNT } from '@leeward/domain/pulse';
import { findLatestPulseStat, upsertPulseStat } from './repository.js';

function getLastCompletedUtcDate(clock) {
  return addDays(clock.getNow().slice(0, 10), -1);
}

export async function computePulse({ clock, database }) {
  const lastDate = getLastCompletedUtcDate(clock);
  await upsertPulseStat(database, { firstDate: addDays(lastDate, 1 - PULSE_DAY_COUNT), lastDate });
}

/** Resolves to the current totals, or to null while too few people have contributed. */
export async function getPulse({ clock, database }) {
  // The previous day's totals cover the time between midnight and the job's next run.
  const minDate = addDays(getLastCompletedUtcDate(clock), -1);
  const pulseStat = await findLatestPulseStat(database, { minDate });
  if (!pulseStat) return null;

  const { contributorCount, ...totals } = pulseStat;
  return contributorCount >= MIN_PULSE_CONTRIBUTOR_COUNT ? totals : null;
}

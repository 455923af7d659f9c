import { addDays, getInstant, getLocalDate, getUtcOffsetMinutes } from '@leeward/domain/localDate';
import { DEFAULT_PREFERENCES, DEFAULT_PROFILE } from '@leeward/domain/records/defaults';
import { buildSampleDailySignal, buildSampleFlowSession } from './sampleRecords.js';
import { createSeededRandom } from './seededRandom.js';

const RANDOM_SEED = 20270322;
const MAX_DAY_COUNT = 1826;
// The last days always have a check-in, so that the history ends on a streak.
const FINAL_STREAK_DAY_COUNT = 6;
const MAX_DAILY_FLOW_COUNT = 4;
const DAYS_SINCE_LAPSE = 20;
const RECENT_SIGNAL_COUNT = 28;
const INTERESTS = {
  behaviours: ['vaping'],
  triggers: ['work_stress', 'after_meal', 'being_alone', 'poor_sleep'],
  goals: ['stay_quit', 'feel_calmer', 'sleep_better'],
};

/** Returns `{ random, date, progress }` for each of the `dayCount` days before `now`, oldest first. */
function listDays({ random, now, dayCount }) {
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    throw new RangeError(
      `dayCount must be an integer from 1 to ${MAX_DAY_COUNT}, received ${dayCount}`,
    );
  }
  const firstDate = addDays(getLocalDate(now), -dayCount);
  return Array.from({ length: dayCount }, (_, index) => ({
    random,
    date: addDays(firstDate, index),
    progress: index / dayCount,
  }));
}

function buildLapse({ random, date }) {
  const occurredAt = getInstant({ date, time: '21:30' });
  return {
    id: random.createUuid(),
    quitPlanId: 'vaping',
    occurredAt,
    utcOffsetMinutes: getUtcOffsetMinutes(occurredAt),
    localDate: date,
    note: 'Borrowed one at a leaving do.',
  };
}

function buildDailySignals(days) {
  const signals = [];
  for (const day of days) {
    const recentSignals = signals.slice(-RECENT_SIGNAL_COUNT);
    signals.push(buildSampleDailySignal({ ...day, recentSignals, interests: INTERESTS }));
  }
  return signals;
}

function buildRecords({ random, days, flowDays, checkInDays }) {
  const startedAt = getInstant({ date: days[0].date, time: '00:00' });
  const lapseDay = days.at(-DAYS_SINCE_LAPSE);
  const flowSessions = flowDays
    .map(buildSampleFlowSession)
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
  return {
    profiles: [
      {
        ...DEFAULT_PROFILE,
        focus: 'both',
        behaviours: INTERESTS.behaviours,
        displayName: 'Sam',
        disclaimerAcceptedAt: startedAt,
        onboardingCompletedAt: startedAt,
      },
    ],
    preferences: [
      {
        ...DEFAULT_PREFERENCES,
        triggers: INTERESTS.triggers,
        warningSigns: ['tight_chest', 'racing_thoughts'],
        goals: INTERESTS.goals,
      },
    ],
    quitPlans: [
      {
        id: 'vaping',
        behaviour: 'vaping',
        customName: null,
        quitAt: startedAt,
        dailyCost: 6,
        currency: 'GBP',
      },
    ],
    lapses: lapseDay ? [buildLapse(lapseDay)] : [],
    flowSessions,
    watchFeedback: flowSessions
      .filter((session) => session.source === 'watch')
      .map(({ id }) => ({ id, sessionId: id, rating: random.getInteger(3, 5) })),
    dailySignals: buildDailySignals(checkInDays),
  };
}

/**
 * Returns the records of Sam, who is quitting vaping, for the `dayCount` days before the instant
 * `now`. Evenings are hardest and the trend improves. Today has no record.
 */
export function buildSampleHistory({ now, dayCount = 90 }) {
  const random = createSeededRandom(RANDOM_SEED);
  const days = listDays({ random, now, dayCount });
  const checkInDays = days.filter(
    (_, index) => index >= dayCount - FINAL_STREAK_DAY_COUNT || random.getBoolean(0.86),
  );
  const flowDays = checkInDays.flatMap((day) => {
    const flowProbability = 0.55 - 0.42 * day.progress;
    return Array(MAX_DAILY_FLOW_COUNT)
      .fill(day)
      .filter(() => random.getBoolean(flowProbability));
  });
  return buildRecords({ random, days, flowDays, checkInDays });
}

/** Returns a history whose sessions and check-ins number exactly `recordCount` together. */
export function buildBenchmarkHistory({ now, recordCount }) {
  const random = createSeededRandom(RANDOM_SEED);
  const dayCount = Math.min(Math.ceil(recordCount / 3), MAX_DAY_COUNT);
  const days = listDays({ random, now, dayCount });
  const flowDays = Array.from({ length: recordCount - dayCount }, () => random.pickItem(days));
  return buildRecords({ random, days, flowDays, checkInDays: days });
}

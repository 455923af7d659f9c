import { selectFocusAction, selectFocusTag } from '@leeward/domain/focusSelection';
import {
  addMilliseconds,
  addMinutes,
  getInstant,
  getUtcOffsetMinutes,
  MINUTE_MS,
} from '@leeward/domain/localDate';
import { FLOW_STEPS } from '@leeward/domain/options';

// Each builder takes `{ random, date, progress }`, where `progress` runs from 0 on the first day of
// the history to 1 on the last. A value that a list repeats is picked more often.

const DEVICE_ID = '5a3e9c1d-7b42-4f68-9e0a-2d6c8b1f4a73';
const EVENING_HOURS = [20, 20, 21, 21, 21, 22, 22];
const OTHER_HOURS = [0, 2, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 23];
const CHECK_IN_HOURS = [7, 8, 9, 10, 12, 20, 21, 22];
const TRIGGER_PROBABILITIES = {
  work_stress: 0.45,
  after_meal: 0.26,
  poor_sleep: 0.2,
  being_alone: 0.14,
  boredom: 0.1,
  caffeine: 0.05,
};
const BODY_SIGNAL_PROBABILITIES = {
  restless: 0.42,
  tight_chest: 0.26,
  tired: 0.2,
  tense_jaw: 0.14,
  headache: 0.08,
};
const EXERCISE_SUCCESS_PROBABILITIES = {
  cool_water: 0.92,
  five_senses: 0.78,
  shake_out: 0.7,
  tense_release: 0.55,
};
const FLOW_NOTES = [
  'Deadline moved to tomorrow.',
  'Walked past the vape shop on the way home.',
  'Couldn’t stop replaying the meeting.',
  'Quiet flat, nothing to do with my hands.',
];
const CHECK_IN_NOTES = [
  'Went for a walk before work.',
  'Long day ahead. Packed gum and water.',
  'Talked to Jo last night, which helped.',
  'Skipped the second coffee.',
];

function roundToRange(value, min, max) {
  return Math.min(Math.max(Math.round(value), min), max);
}

function pickLabels(random, probabilities) {
  return Object.keys(probabilities).filter((label) => random.getBoolean(probabilities[label]));
}

function pickInstant({ random, date, hours }) {
  const minuteOfDay = random.pickItem(hours) * 60 + random.getInteger(0, 54);
  return getInstant({ date, time: addMinutes('00:00', minuteOfDay) });
}

function buildFlowAnswers({ random, progress }) {
  const exerciseId = random.pickItem(Object.keys(EXERCISE_SUCCESS_PROBABILITIES));
  const outcome = random.getBoolean(EXERCISE_SUCCESS_PROBABILITIES[exerciseId])
    ? 'better'
    : random.pickItem(['same', 'same', 'same', 'worse']);
  const intensityStart = roundToRange(8 - 2.5 * progress + random.getInteger(-1, 1), 0, 9);
  const intensityChanges = { better: -random.getInteger(2, 5), same: 0, worse: 1 };
  return {
    intensityStart,
    intensityEnd: roundToRange(intensityStart + intensityChanges[outcome], 1, 10),
    outcome,
    exerciseId,
    triggers: pickLabels(random, TRIGGER_PROBABILITIES),
    note: random.getBoolean(0.2) ? random.pickItem(FLOW_NOTES) : null,
  };
}

export function buildSampleFlowSession({ random, date, progress }) {
  const hours = random.getBoolean(0.55) ? EVENING_HOURS : OTHER_HOURS;
  const startedAt = pickInstant({ random, date, hours });
  const unratedSession = {
    id: random.createUuid(),
    deviceId: DEVICE_ID,
    startedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    localDate: date,
    endedAt: addMilliseconds(startedAt, MINUTE_MS),
    state: 'completed',
    steps: ['breathe'],
    intensityStart: null,
    intensityEnd: null,
    outcome: null,
    triggers: [],
    note: null,
    exerciseId: null,
    source: random.pickItem(['app', 'app', 'widget']),
  };
  if (random.getBoolean(0.06)) return { ...unratedSession, source: 'watch' };
  if (random.getBoolean(0.05)) return { ...unratedSession, state: 'abandoned' };
  return {
    ...unratedSession,
    ...buildFlowAnswers({ random, progress }),
    steps: FLOW_STEPS,
    endedAt: addMilliseconds(startedAt, random.getInteger(3, 5) * MINUTE_MS),
  };
}

export function buildSampleDailySignal({ random, date, progress, recentSignals, interests }) {
  const createdAt = pickInstant({ random, date, hours: CHECK_IN_HOURS });
  const sleep = roundToRange(2.4 + 1.3 * progress + random.getInteger(-1, 1), 1, 5);
  const craving = roundToRange(9.6 - 3.2 * progress - sleep + random.getInteger(-1, 1), 0, 10);
  const mood = roundToRange(1.6 + 1.7 * progress + 1.6 * random.getFraction(), 1, 5);
  const tag = selectFocusTag({ mood, craving, sleep });
  return {
    id: date,
    date,
    createdAt,
    utcOffsetMinutes: getUtcOffsetMinutes(createdAt),
    mood,
    craving,
    sleep,
    bodySignals: pickLabels(random, BODY_SIGNAL_PROBABILITIES),
    note: random.getBoolean(0.2) ? random.pickItem(CHECK_IN_NOTES) : null,
    focusActionId: selectFocusAction({ tag, date, dailySignals: recentSignals, interests }).id,
    isFocusDone: random.getBoolean(0.7),
  };
}

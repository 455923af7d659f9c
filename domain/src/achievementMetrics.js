import { isDifficultDay } from './distress.js';
import { DAY_MS, getElapsedMs, getLocalHour } from './localDate.js';
import { listActiveDates } from './streak.js';
import { countTriggers } from './labelCounts.js';

const HIGH_START_INTENSITY = 8;
const NIGHT_START_HOUR = 23;
const NIGHT_END_HOUR = 5;
const WEEK_MS = 7 * DAY_MS;
const REFERENCE_MONDAY = '1970-01-05';

function countMatches(items, isMatch) {
  return items.filter(isMatch).length;
}

function countDistinct(values) {
  return new Set(values).size;
}

function isNightSession({ startedAt, utcOffsetMinutes }) {
  const hour = getLocalHour({ instant: startedAt, utcOffsetMinutes });
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

function getWeekIndex(date) {
  return Math.floor(getElapsedMs(REFERENCE_MONDAY, date) / WEEK_MS);
}

function calculateFlowMetrics(flowSessions) {
  const sessions = flowSessions.filter((session) => session.state === 'completed');
  return {
    flowCount: sessions.length,
    intenseFlowCount: countMatches(
      sessions,
      (session) => session.intensityStart >= HIGH_START_INTENSITY,
    ),
    betterFlowCount: countMatches(sessions, (session) => session.outcome === 'better'),
    nightFlowCount: countMatches(sessions, isNightSession),
    shortcutFlowCount: countMatches(sessions, (session) => session.source !== 'app'),
    exerciseCount: countDistinct(sessions.flatMap((session) => session.exerciseId ?? [])),
    triggerCount: countTriggers(flowSessions).length,
  };
}

function calculateCheckInMetrics(dailySignals) {
  return {
    checkInCount: dailySignals.length,
    bodyCheckInCount: countMatches(dailySignals, (signal) => signal.bodySignals.length > 0),
    noteCount: countMatches(dailySignals, (signal) => signal.note !== null),
    difficultCheckInCount: countMatches(dailySignals, isDifficultDay),
    doneFocusCount: countMatches(dailySignals, (signal) => signal.isFocusDone),
  };
}

function calculateConsistencyMetrics({ activeDates, quitTracks }) {
  const returnAfterGapCount = countMatches(
    activeDates,
    (date, index) => index > 0 && getElapsedMs(activeDates[index - 1], date) > WEEK_MS,
  );
  const runsAfterLapse = quitTracks.flatMap((track) => track.runs.slice(1));
  return {
    activeWeekCount: countDistinct(activeDates.map(getWeekIndex)),
    activeMonthCount: countDistinct(activeDates.map((date) => date.slice(0, 'YYYY-MM'.length))),
    returnCount: returnAfterGapCount + countMatches(runsAfterLapse, (run) => run.dayCount > 0),
  };
}

function calculatePreparationMetrics({ records, hasWhyVideo }) {
  const safetyPlanSections = records.safetyPlans.flatMap((plan) => [
    plan.warningSigns,
    plan.copingStrategies,
    plan.contacts,
    plan.reasons,
  ]);
  const safetyPlanContacts = records.safetyPlans.flatMap((plan) => plan.contacts);
  return {
    whyVideoCount: hasWhyVideo ? 1 : 0,
    safetyPlanSectionCount: countMatches(safetyPlanSections, (section) => section.length > 0),
    contactCount: records.helplines.length + safetyPlanContacts.length,
    reminderCount: records.reminders.length,
    savedQuoteCount: records.savedQuotes.length,
    bookmarkCount: records.bookmarks.length,
  };
}

/** Returns the counts that ACHIEVEMENT_GROUPS name in `metric`. `records` maps a collection to its list. */
export function calculateAchievementMetrics({ records, quitTracks, hasWhyVideo }) {
  return {
    ...calculateFlowMetrics(records.flowSessions),
    ...calculateCheckInMetrics(records.dailySignals),
    ...calculateConsistencyMetrics({ activeDates: listActiveDates(records), quitTracks }),
    ...calculatePreparationMetrics({ records, hasWhyVideo }),
  };
}

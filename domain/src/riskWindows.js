import { MIN_HIGH_CRAVING } from './focusSelection.js';
import { addMinutes, getLocalHour } from './localDate.js';
import { calculateSum } from './stats/samples.js';

export const MIN_RECORDED_DATE_COUNT = 14;
export const HOURS_PER_DAY = 24;
const RISK_SHARE_MULTIPLIER = 1.5;
const REMINDER_LEAD_MINUTES = 15;

/**
 * Returns the local `{ date, hour }` of each session, in any state, and of each check-in with a
 * craving of at least MIN_HIGH_CRAVING.
 */
export function listRiskEvents({ flowSessions, dailySignals }) {
  const sessionEvents = flowSessions.map(({ localDate, startedAt, utcOffsetMinutes }) => ({
    date: localDate,
    hour: getLocalHour({ instant: startedAt, utcOffsetMinutes }),
  }));
  const cravingEvents = dailySignals
    .filter((signal) => signal.craving >= MIN_HIGH_CRAVING)
    .map(({ date, createdAt, utcOffsetMinutes }) => ({
      date,
      hour: getLocalHour({ instant: createdAt, utcOffsetMinutes }),
    }));
  return [...sessionEvents, ...cravingEvents];
}

/** Returns the distinct local dates with a session or a check-in, ascending. */
export function listRecordedDates({ flowSessions, dailySignals }) {
  const dates = new Set(flowSessions.map((session) => session.localDate));
  for (const signal of dailySignals) dates.add(signal.date);
  return [...dates].sort();
}

/** Returns the input of `findRiskHours` for `records`, which is `{ flowSessions, dailySignals }`. */
export function countRiskEvents(records) {
  const hourlyEventCounts = Array(HOURS_PER_DAY).fill(0);
  for (const { hour } of listRiskEvents(records)) hourlyEventCounts[hour] += 1;
  return { hourlyEventCounts, recordedDateCount: listRecordedDates(records).length };
}

/**
 * Returns the ascending hours 0–23 whose share of events is at least 1.5 times the average hourly
 * share, or null when `recordedDateCount` is below MIN_RECORDED_DATE_COUNT.
 */
export function findRiskHours({ hourlyEventCounts, recordedDateCount }) {
  if (recordedDateCount < MIN_RECORDED_DATE_COUNT) return null;
  const totalCount = calculateSum(hourlyEventCounts);
  if (totalCount === 0) return [];
  const minCount = (RISK_SHARE_MULTIPLIER * totalCount) / HOURS_PER_DAY;
  return hourlyEventCounts.flatMap((count, hour) => (count >= minCount ? [hour] : []));
}

function addHours(hour, hourCount) {
  return (hour + hourCount + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/**
 * Joins adjacent risk hours into `{ startHour, endHour, eventCount }`, highest `eventCount` first.
 * `endHour` is exclusive, and a window can cross midnight. Returns null when `findRiskHours` does.
 */
export function findRiskWindows({ hourlyEventCounts, recordedDateCount }) {
  const riskHours = findRiskHours({ hourlyEventCounts, recordedDateCount });
  if (riskHours === null) return null;

  function buildWindow(startHour) {
    let endHour = startHour;
    let eventCount = 0;
    while (riskHours.includes(endHour)) {
      eventCount += hourlyEventCounts[endHour];
      endHour = addHours(endHour, 1);
    }
    return { startHour, endHour, eventCount };
  }

  return riskHours
    .filter((hour) => !riskHours.includes(addHours(hour, -1)))
    .map(buildWindow)
    .sort((first, second) => second.eventCount - first.eventCount);
}

/** Returns the `HH:mm` time that is REMINDER_LEAD_MINUTES before a risk window starts. */
export function getRiskReminderTime({ startHour }) {
  return addMinutes('00:00', startHour * 60 - REMINDER_LEAD_MINUTES);
}

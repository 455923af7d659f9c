import { randomUUID } from 'node:crypto';
import {
  buildDailySignal,
  buildFlowSession,
  buildLapse,
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from '../../../domain/tests/recordBuilders.js';

const INSTANT = '2027-03-21T18:30:15.250Z';
const AWKWARD_TEXT = `"Sam's" {1,2} \\ NULL ; -- 海 🌊`;

/** Builds one record of every collection, with values that a careless conversion would change. */
export function buildEveryRecord() {
  const id = randomUUID().toUpperCase();
  const contact = { name: AWKWARD_TEXT, number: '+44 20 7946 0000' };
  const toolEntry = { id, createdAt: INSTANT };
  return {
    profiles: [buildProfile({ behaviours: ['vaping', 'other'] })],
    preferences: [buildPreferences({ quietStart: '22:00', quietEnd: '07:00', regionCode: 'GB' })],
    flowSessions: [buildFlowSession({ id, triggers: [AWKWARD_TEXT, 'NULL'], note: AWKWARD_TEXT })],
    watchFeedback: [{ id, sessionId: id, rating: null }],
    dailySignals: [buildDailySignal({ craving: 0, utcOffsetMinutes: -480 })],
    quitPlans: [buildQuitPlan({ dailyCost: 4.6, currency: 'EUR' })],
    lapses: [buildLapse()],
    milestones: [
      {
        id: 'flows:10',
        kind: 'flows',
        threshold: 10,
        quitPlanId: null,
        reachedAt: INSTANT,
        isCelebrated: true,
      },
    ],
    achievements: [
      { id: 'first_flow', code: 'first_flow', unlockedAt: INSTANT, isCelebrated: false },
    ],
    savedQuotes: [{ id: 'quote_1', text: AWKWARD_TEXT, savedAt: INSTANT }],
    reminders: [{ id, time: '09:00', days: [0, 6], kind: 'checkin', label: null, enabled: true }],
    helplines: [{ id, ...contact }],
    safetyPlans: [
      {
        id: 'current',
        warningSigns: [AWKWARD_TEXT],
        copingStrategies: [],
        contacts: [contact],
        reasons: ['Mia'],
      },
    ],
    bookmarks: [{ id: 'after_a_slip', savedAt: INSTANT }],
    urgePlans: [{ ...toolEntry, situation: 'After dinner', action: 'Walk', fallbackAction: null }],
    thoughtRecords: [
      {
        ...toolEntry,
        situation: null,
        thought: 'I will fail',
        evidenceFor: null,
        evidenceAgainst: 'I passed last time',
        balancedThought: 'It may be hard',
        beliefBefore: 9,
        beliefAfter: 4,
      },
    ],
    urgeProjections: [
      {
        ...toolEntry,
        urge: 'One bet',
        shortTermOutcome: 'Relief',
        nextDayOutcome: 'Regret',
        resistedOutcome: 'Sleep',
      },
    ],
    breathingPatterns: [{ ...toolEntry, name: 'Slow', inhaleSec: 5, holdSec: 0, exhaleSec: 8 }],
  };
}

import { randomUUID } from 'node:crypto';
import { SINGLETON_ID } from '../src/records/collections.js';

function buildEntry(fields) {
  return { id: randomUUID(), createdAt: '2027-03-20T12:00:00.000Z', ...fields };
}

export function buildSafetyPlan(overrides) {
  return {
    id: SINGLETON_ID,
    warningSigns: ['I stop answering messages', 'I’m awake at 3 am going over things'],
    copingStrategies: ['Take Biscuit round the park', 'Cool water on my hands'],
    contacts: [{ name: 'Jo', number: '+44 7700 900123' }],
    reasons: ['Seeing my niece grow up'],
    ...overrides,
  };
}

export function buildUrgePlan(overrides) {
  return buildEntry({
    situation: 'I get off the train',
    action: 'Walk home by the canal',
    fallbackAction: 'Call Jo',
    ...overrides,
  });
}

export function buildThoughtRecord() {
  return buildEntry({
    situation: 'Ari read my message and didn’t reply',
    thought: 'Everyone is tired of me',
    evidenceFor: null,
    evidenceAgainst: 'Ari asked me to dinner last week',
    balancedThought: 'One slow reply usually means a busy day',
    beliefBefore: 8,
    beliefAfter: 3,
  });
}

export function buildUrgeProjection() {
  return buildEntry({
    urge: 'Buy a vape on the way home',
    shortTermOutcome: 'Two good minutes, then a headache',
    nextDayOutcome: 'It’s in my pocket all day',
    resistedOutcome: 'I reach three weeks and sleep better',
  });
}

export function buildBreathingPattern(overrides) {
  return buildEntry({ name: 'On the bus', inhaleSec: 3, holdSec: 1, exhaleSec: 7, ...overrides });
}

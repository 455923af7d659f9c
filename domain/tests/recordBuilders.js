import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES, DEFAULT_PROFILE } from '../src/records/defaults.js';

/** Builds the profile of a user who has finished onboarding. */
export function buildProfile(overrides) {
  return {
    ...DEFAULT_PROFILE,
    displayName: 'Sam',
    disclaimerAcceptedAt: '2027-01-01T09:00:00.000Z',
    onboardingCompletedAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildPreferences(overrides) {
  return { ...DEFAULT_PREFERENCES, ...overrides };
}

export function buildFlowSession({ localDate = '2027-03-22', ...overrides } = {}) {
  return {
    id: randomUUID(),
    deviceId: '7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41',
    startedAt: `${localDate}T09:00:00.000Z`,
    utcOffsetMinutes: 0,
    localDate,
    endedAt: `${localDate}T09:04:00.000Z`,
    state: 'completed',
    steps: ['breathe', 'wave', 'triggers', 'reset', 'outcome'],
    intensityStart: 7,
    intensityEnd: 3,
    outcome: 'better',
    triggers: [],
    note: null,
    exerciseId: 'cool_water',
    source: 'app',
    ...overrides,
  };
}

export function buildDailySignal({ date = '2027-03-22', ...overrides } = {}) {
  return {
    id: date,
    date,
    createdAt: `${date}T08:00:00.000Z`,
    utcOffsetMinutes: 0,
    mood: 3,
    craving: 4,
    sleep: 3,
    bodySignals: [],
    note: null,
    focusActionId: 'short_walk',
    isFocusDone: false,
    ...overrides,
  };
}

export function buildQuitPlan({ behaviour = 'vaping', ...overrides } = {}) {
  return {
    id: behaviour,
    behaviour,
    customName: null,
    quitAt: '2027-03-01T09:00:00.000Z',
    dailyCost: null,
    currency: null,
    ...overrides,
  };
}

export function buildLapse({ occurredAt = '2027-03-20T21:00:00.000Z', ...overrides } = {}) {
  return {
    id: randomUUID(),
    quitPlanId: 'vaping',
    occurredAt,
    utcOffsetMinutes: 0,
    localDate: occurredAt.slice(0, 10),
    note: null,
    ...overrides,
  };
}

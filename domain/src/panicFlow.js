import {
  getElapsedMs,
  getLocalDate,
  getUtcOffsetMinutes,
  MINUTE_MS,
  SECOND_MS,
} from './localDate.js';
import { classifyMessageRisk, isCrisisRisk } from './messageRisk.js';
import { FLOW_STEPS } from './options.js';
import { extendTimer, startTimer, toggleTimer } from './timer.js';

// A flow is `{ session, timer, updatedAt }`: the FlowSession record, the timer of the current step
// (null on an untimed step), and the instant of the last event.

const WAVE_DURATION_MS = 90 * SECOND_MS;
const TIMER_EXTENSION_MS = 30 * SECOND_MS;
const RESUME_WINDOW_MS = 10 * MINUTE_MS;
const HIGH_INTENSITY = 8;

export function startFlow({ id, deviceId, source, breathingDurationSec, now }) {
  return {
    session: {
      id,
      deviceId,
      source,
      startedAt: now,
      utcOffsetMinutes: getUtcOffsetMinutes(now),
      localDate: getLocalDate(now),
      endedAt: null,
      state: 'active',
      steps: ['breathe'],
      intensityStart: null,
      intensityEnd: null,
      outcome: null,
      triggers: [],
      note: null,
      exerciseId: null,
    },
    timer: startTimer({ durationMs: breathingDurationSec * SECOND_MS, now }),
    updatedAt: now,
  };
}

export function getCurrentStep(flow) {
  return flow.session.steps.at(-1);
}

/** The wave step requires a rating, and the outcome step an outcome. */
export function canCompleteStep(flow) {
  const step = getCurrentStep(flow);
  if (step === 'wave') return flow.session.intensityStart !== null;
  if (step === 'outcome') return flow.session.outcome !== null;
  return true;
}

export function canResumeFlow(flow, now) {
  return flow.session.state === 'active' && getElapsedMs(flow.updatedAt, now) <= RESUME_WINDOW_MS;
}

/** Tells whether the Next menu leads with support services. */
export function needsSupport({ outcome, intensityEnd, note }) {
  if (outcome === 'worse' || intensityEnd >= HIGH_INTENSITY) return true;
  return Boolean(note) && isCrisisRisk(classifyMessageRisk(note));
}

function updateSession(flow, changes) {
  return { ...flow, session: { ...flow.session, ...changes } };
}

function completeStep(flow, { step, now }) {
  // The event names its step, so a tap that coincides with the timer's end advances only once.
  if (step !== getCurrentStep(flow) || !canCompleteStep(flow)) return flow;

  const nextStep = FLOW_STEPS[FLOW_STEPS.indexOf(step) + 1];
  if (!nextStep) return updateSession(flow, { state: 'completed', endedAt: now });

  const timer = nextStep === 'wave' ? startTimer({ durationMs: WAVE_DURATION_MS, now }) : null;
  return updateSession({ ...flow, timer }, { steps: [...flow.session.steps, nextStep] });
}

function applyEvent(flow, event) {
  const { type, now } = event;
  switch (type) {
    case 'answer':
      return updateSession(flow, event.answers);
    case 'complete_step':
      return completeStep(flow, event);
    case 'toggle_timer':
      return { ...flow, timer: flow.timer && toggleTimer(flow.timer, now) };
    case 'extend_timer':
      return {
        ...flow,
        timer: flow.timer && extendTimer(flow.timer, { extraMs: TIMER_EXTENSION_MS, now }),
      };
    case 'abandon':
      return updateSession(flow, { state: 'abandoned', endedAt: now });
    default:
      throw new RangeError(`event.type must be a flow event, received "${type}"`);
  }
}

/** Returns the flow after `event`, which is `{ type, now, ... }`. An ended flow ignores events. */
export function reduceFlow(flow, event) {
  if (flow.session.state !== 'active') return flow;
  return { ...applyEvent(flow, event), updatedAt: event.now };
}

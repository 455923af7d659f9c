import { addDays } from '@leeward/domain/localDate';
import { buildFlowSession, buildProfile, buildQuitPlan } from '../../domain/tests/recordBuilders';
import { renderApp } from './renderApp';

/** Builds the records of a user with one QuitPlan, which by default began on 1 March 2027. */
export function buildQuitRecords(quitPlanOverrides) {
  const quitPlan = buildQuitPlan(quitPlanOverrides);
  return { profiles: [buildProfile({ behaviours: [quitPlan.behaviour] })], quitPlans: [quitPlan] };
}

/** Builds one session at 20:30 on each of the `dayCount` dates that end on 22 March 2027. */
export function buildEveningSessions(dayCount, overrides) {
  return Array.from({ length: dayCount }, (_, ageInDays) => {
    const localDate = addDays('2027-03-22', -ageInDays);
    return buildFlowSession({ localDate, startedAt: `${localDate}T20:30:00.000Z`, ...overrides });
  });
}

/** Opens the Journey tab on day 21 of quitting vaping. `records` replaces whole collections. */
export function renderJourney({ records, ...options } = {}) {
  return renderApp({
    now: '2027-03-22T12:00:00Z',
    route: ['Tabs', { screen: 'Journey' }],
    records: { ...buildQuitRecords(), ...records },
    ...options,
  });
}

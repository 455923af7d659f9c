import { listQuitTracks } from '../src/quitProgress.js';
import { buildLapse, buildQuitPlan } from './recordBuilders.js';

/** Builds the vaping track as it is at noon UTC on 22 March 2027. */
export function buildQuitTrack({ quitAt = '2027-03-01T09:00:00.000Z', lapseInstants = [] } = {}) {
  const [track] = listQuitTracks({
    behaviours: ['vaping'],
    quitPlans: [buildQuitPlan({ quitAt })],
    lapses: lapseInstants.map((occurredAt) => buildLapse({ occurredAt })),
    now: '2027-03-22T12:00:00.000Z',
  });
  return track;
}

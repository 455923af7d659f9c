import { MINUTE_MS } from '@leeward/domain/localDate';
import { createFakeClock } from '../../dev/fakes/clock';
import { createTestServices, launchStores } from '../support/testServices';

async function relaunchDuringWave({ delayMs }) {
  const clock = createFakeClock('2027-03-22T21:00:00.000Z');
  const services = createTestServices({ services: { clock } });
  const { panicFlowStore, persistenceStore } = await launchStores(services);
  panicFlowStore.getState().openFlow('app');
  panicFlowStore.getState().dispatchEvent({ type: 'complete_step', step: 'breathe' });
  await persistenceStore.getState().flushWrites();
  clock.advanceTime(delayMs);
  return launchStores(services);
}

describe('a launch after process death', () => {
  it('resumes at the same step within 10 minutes', async () => {
    const { panicFlowStore } = await relaunchDuringWave({ delayMs: 10 * MINUTE_MS });

    expect(panicFlowStore.getState().flow.session.steps).toEqual(['breathe', 'wave']);
  });

  it('marks the session abandoned after more than 10 minutes', async () => {
    const { recordStore } = await relaunchDuringWave({ delayMs: 10 * MINUTE_MS + 1 });

    expect(recordStore.getState().records.flowSessions).toMatchObject([{ state: 'abandoned' }]);
  });

  it('ignores a stored flow that fails its schema', async () => {
    const services = createTestServices({ values: { activeFlow: { session: null } } });

    const { panicFlowStore } = await launchStores(services);

    expect(panicFlowStore.getState().flow).toBeNull();
  });
});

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

it('leaves the history unchanged when a step ends', async () => {
  const { panicFlowStore, recordStore } = await launchStores(createTestServices());
  panicFlowStore.getState().openFlow('app');
  panicFlowStore.getState().saveActiveSession();
  const { records } = recordStore.getState();

  panicFlowStore.getState().dispatchEvent({ type: 'complete_step', step: 'breathe' });

  expect(recordStore.getState().records).toBe(records);
});

describe('a launch after process death', () => {
  it('resumes at the same step within 10 minutes', async () => {
    const { panicFlowStore } = await relaunchDuringWave({ delayMs: 10 * MINUTE_MS });

    expect(panicFlowStore.getState().flow.session.steps).toEqual(['breathe', 'wave']);
  });

  it('marks the session abandoned after more than 10 minutes', async () => {
    const { recordStore } = await relaunchDuringWave({ delayMs: 10 * MINUTE_MS + 1 });

    expect(recordStore.getState().records.flowSessions).toMatchObject([{ state: 'abandoned' }]);
  });

  it('records the steps that an expired session reached', async () => {
    const { recordStore } = await relaunchDuringWave({ delayMs: 10 * MINUTE_MS + 1 });

    expect(recordStore.getState().records.flowSessions[0].steps).toEqual(['breathe', 'wave']);
  });

  it('ignores a stored flow that fails its schema', async () => {
    const services = createTestServices({ values: { activeFlow: { session: null } } });

    const { panicFlowStore } = await launchStores(services);

    expect(panicFlowStore.getState().flow).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { buildFlowSession } from '../../domain/tests/recordBuilders';
import { buildQuitRecords, renderJourney } from '../support/journey';
import { advanceTime, pressButton, pressControl, runAction } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

function readMilestoneThresholds(services) {
  return readStoredRecords(services, 'milestones').map(({ threshold }) => threshold);
}

describe('storing awards', () => {
  // Day 1 ends 30 seconds after the launch.
  const now = '2027-03-02T08:59:30Z';

  it('stores a milestone that is reached while another screen is open', async () => {
    const { services } = await renderJourney({ now, route: ['SupportServices'] });

    await advanceTime(30_000);

    expect(readMilestoneThresholds(services)).toEqual([1]);
  });

  it('stores nothing during Panic Flow', async () => {
    const { services } = await renderJourney({ now, route: ['PanicFlow'] });

    await advanceTime(30_000);

    expect(readMilestoneThresholds(services)).toEqual([]);
  });

  it('stores the milestone once Panic Flow has closed', async () => {
    const { services, navigationRef } = await renderJourney({ now, route: ['PanicFlow'] });
    await advanceTime(30_000);

    await runAction(() => navigationRef.goBack());

    expect(readMilestoneThresholds(services)).toEqual([1]);
  });
});

describe('the celebration', () => {
  const queryCelebration = () => screen.queryByRole('heading', { name: 'Two weeks' });

  it('announces one celebration, of day 90, for a quit date 115 days ago', async () => {
    const records = buildQuitRecords({ quitAt: '2026-11-27T12:00:00.000Z' });

    const { services } = await renderJourney({ records });

    expect(services.screenReader.announcements).toEqual(['Milestone · Vape-free. A whole season']);
  });

  it('appears when the Journey tab opens', async () => {
    await renderJourney({ route: null });

    await pressControl('tab', 'Journey');

    expect(queryCelebration()).toBeOnTheScreen();
  });

  it('closes with Dismiss', async () => {
    await renderJourney();

    await pressButton('Dismiss');

    expect(queryCelebration()).toBeNull();
  });

  it('is absent on the next visit', async () => {
    await renderJourney();

    await pressControl('tab', 'Home');
    await pressControl('tab', 'Journey');

    expect(queryCelebration()).toBeNull();
  });

  it('is absent after a flow that ended worse', async () => {
    await renderJourney({ records: { flowSessions: [buildFlowSession({ outcome: 'worse' })] } });

    expect(queryCelebration()).toBeNull();
  });

  it('stays pending while another tab is open', async () => {
    const { services } = await renderJourney({ route: null });

    expect(readStoredRecords(services, 'milestones').at(-1).isCelebrated).toBe(false);
  });
});

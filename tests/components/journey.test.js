import { screen } from '@testing-library/react-native';
import {
  buildDailySignal,
  buildFlowSession,
  buildLapse,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders';
import { buildQuitRecords, renderJourney } from '../support/journey';
import { advanceTime, pressButton, pressControl } from '../support/renderApp';

describe('the Journey path', () => {
  it('labels every day milestone with its state', async () => {
    await renderJourney({ records: { lapses: [buildLapse()] } });

    const countNodes = (name) => screen.getAllByRole('button', { name }).length;

    expect([/, reached$/, /, earned earlier$/, /, still ahead$/].map(countNodes)).toEqual([
      1, 3, 4,
    ]);
  });

  it('shows the money saved', async () => {
    await renderJourney({ records: buildQuitRecords({ dailyCost: 4.6, currency: 'GBP' }) });

    expect(screen.getByLabelText('Saved, £96.60')).toBeOnTheScreen();
  });

  it('adds a day when 24 hours end while it is open', async () => {
    await renderJourney({ now: '2027-03-22T08:59:30Z' });

    await advanceTime(30_000);

    expect(screen.getByRole('heading', { name: '21 days' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-22T18:00:00', /^Starts at 6:00\spm$/],
    ['2027-03-26T09:00:00', 'Starts Friday'],
    ['2027-03-29T09:00:00', 'Starts 29 Mar'],
  ])('heads a quit date of %s with %s', async (localTime, expected) => {
    const records = buildQuitRecords({ quitAt: new Date(localTime).toISOString() });

    await renderJourney({ now: '2027-03-22T12:00:00', records });

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('counts active days when there is nothing to quit', async () => {
    const records = {
      quitPlans: [],
      flowSessions: [buildFlowSession({ localDate: '2027-03-02' })],
      dailySignals: [buildDailySignal({ date: '2027-03-05' })],
    };

    await renderJourney({ records });

    expect(screen.getByRole('heading', { name: '2 days' })).toBeOnTheScreen();
  });

  it('gives the date on which an upcoming milestone is due', async () => {
    const quitAt = new Date('2027-03-01T12:00:00').toISOString();
    await renderJourney({ records: buildQuitRecords({ quitAt }) });

    await pressButton('Day 30, still ahead');

    expect(screen.getByText('On this run, you get here on 31 Mar 2027.')).toBeOnTheScreen();
  });

  it('counts only completed flows towards the flow milestones', async () => {
    const flowSessions = [buildFlowSession(), buildFlowSession({ state: 'abandoned' })];

    await renderJourney({ records: { flowSessions } });

    expect(screen.getByLabelText('1 flow finished, Next at 10')).toBeOnTheScreen();
  });
});

describe('the Journey with two behaviours', () => {
  const records = {
    profiles: [buildProfile({ behaviours: ['vaping', 'gaming'] })],
    quitPlans: [
      buildQuitPlan(),
      buildQuitPlan({ behaviour: 'gaming', quitAt: '2027-03-17T09:00:00.000Z' }),
    ],
  };

  it('shows the count of the chosen behaviour', async () => {
    await renderJourney({ records });

    await pressControl('radio', 'Gaming');

    expect(screen.getByRole('heading', { name: '5 days' })).toBeOnTheScreen();
  });

  it('opens on the behaviour of the quitPlanId param', async () => {
    const route = ['Tabs', { screen: 'Journey', params: { quitPlanId: 'gaming' } }];

    await renderJourney({ records, route });

    expect(screen.getByRole('radio', { name: 'Gaming' })).toBeChecked();
  });
});

describe('achievements', () => {
  it('shows the progress of a locked achievement', async () => {
    await renderJourney({ records: { flowSessions: [buildFlowSession(), buildFlowSession()] } });

    await pressButton('All achievements, 1 of 24');

    expect(screen.getByRole('button', { name: 'Turned the tide, 2 of 5' })).toBeOnTheScreen();
  });

  it('leads from a locked achievement to the screen that earns it', async () => {
    const { navigationRef } = await renderJourney({ route: ['Achievements'] });

    await pressButton(/^A line out/);
    await pressButton('Add a number');

    expect(navigationRef.getCurrentRoute().name).toBe('Helplines');
  });
});

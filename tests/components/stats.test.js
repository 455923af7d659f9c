import { fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder';
import {
  buildDailySignal,
  buildLapse,
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders';
import { buildEveningSessions } from '../support/journey';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

function renderStats({ isPremium = false, ...records } = {}) {
  return renderApp({
    route: ['Stats'],
    records: { profiles: [buildProfile()], ...records },
    values: isPremium ? { entitlement: buildEntitlement() } : {},
  });
}

const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('Stats', () => {
  it('leads to a check-in when there are no records', async () => {
    const { navigationRef } = await renderStats();

    await pressButton('Check in now');

    expect(navigationRef.getCurrentRoute().name).toBe('DailySignal');
  });

  it('covers seven days for a free user', async () => {
    await renderStats({ flowSessions: buildEveningSessions(9) });

    expect(queryHeading('7 flows in the last 7 days')).toBeOnTheScreen();
  });

  it('opens the paywall from a locked range', async () => {
    const { navigationRef } = await renderStats({ flowSessions: buildEveningSessions(1) });

    await pressControl('radio', '30 days');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'stats' },
    });
  });

  it('covers a longer range for a Premium user', async () => {
    await renderStats({ isPremium: true, flowSessions: buildEveningSessions(9) });

    await pressControl('radio', '30 days');

    expect(queryHeading('9 flows in the last 30 days')).toBeOnTheScreen();
  });

  it('draws each bar in proportion to its count', async () => {
    await renderStats({ flowSessions: [...buildEveningSessions(2), ...buildEveningSessions(1)] });
    const chart = screen.getByRole('img', { name: /^Flows per day.*21 Mar: 1; 22 Mar: 2$/ });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });

    const heights = chart.findAllByType(Rect).map((bar) => bar.props.height);
    expect(heights.at(-1) / heights.at(-2)).toBe(2);
  });

  it('names a trigger in the words that the user typed', async () => {
    await renderStats({ flowSessions: buildEveningSessions(2, { triggers: ['Mum & {{Dad}}'] }) });

    expect(queryHeading('“Mum & {{Dad}}” comes up most')).toBeOnTheScreen();
  });

  it('offers support services when flows mostly end worse', async () => {
    await renderStats({ flowSessions: buildEveningSessions(3, { outcome: 'worse' }) });

    expect(screen.getByRole('button', { name: 'Support services' })).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with isStreakVisible %s, shows %i streak findings',
    async (isStreakVisible, expectedCount) => {
      await renderStats({
        flowSessions: buildEveningSessions(3),
        preferences: [buildPreferences({ isStreakVisible })],
      });

      expect(screen.queryAllByText('3 active days in a row')).toHaveLength(expectedCount);
    },
  );
});

describe('risk windows', () => {
  it.each([
    { isPremium: false, dayCount: 13, expectedHeading: 'Not enough data yet' },
    { isPremium: true, dayCount: 13, expectedHeading: 'Not enough data yet' },
    { isPremium: false, dayCount: 14, expectedHeading: 'Your result is part of Premium' },
    { isPremium: true, dayCount: 14, expectedHeading: /^Hardest from 8\spm to 9\spm$/ },
  ])(
    'shows $expectedHeading with $dayCount days and isPremium $isPremium',
    async ({ isPremium, dayCount, expectedHeading }) => {
      await renderStats({ isPremium, flowSessions: buildEveningSessions(dayCount) });

      expect(queryHeading(expectedHeading)).toBeOnTheScreen();
    },
  );

  it('opens a new reminder 15 minutes before the window', async () => {
    const flowSessions = buildEveningSessions(14);
    const { navigationRef } = await renderStats({ isPremium: true, flowSessions });

    await pressButton(/^Remind me at 7:45/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ReminderEditor',
      params: { time: '19:45' },
    });
  });
});

describe('recovery patterns', () => {
  const records = {
    profiles: [buildProfile({ behaviours: ['vaping'] })],
    quitPlans: [buildQuitPlan()],
    lapses: [buildLapse()],
    dailySignals: [buildDailySignal()],
  };

  it('shows a finding to a Premium user', async () => {
    await renderStats({ isPremium: true, ...records });

    expect(queryHeading('Your longest run is 19 days')).toBeOnTheScreen();
  });

  it('hides the finding from a free user', async () => {
    await renderStats(records);

    expect(queryHeading('Your longest run is 19 days')).toBeNull();
  });

  it('tells a free user how many patterns have enough data', async () => {
    await renderStats(records);

    expect(queryHeading('1 question is ready to look at')).toBeOnTheScreen();
  });
});

import { MINUTE_MS } from '@leeward/domain/localDate';
import { screen } from '@testing-library/react-native';
import {
  buildDailySignal,
  buildLapse,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders';
import { advanceTime, pressButton, pressControl, renderApp, runAction } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const MONDAY_TO_WEDNESDAY = ['2027-03-15', '2027-03-16', '2027-03-17'].map((date) =>
  buildDailySignal({ date }),
);

function renderHome({ now, profile, ...records } = {}) {
  return renderApp({
    now,
    route: ['Tabs'],
    records: { profiles: [buildProfile(profile)], ...records },
  });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('Home', () => {
  it.each([
    ['03:00', 'Glad you’re here'],
    ['05:00', 'Good morning'],
    ['12:00', 'Good afternoon'],
    ['18:00', 'Good evening'],
  ])('greets at %s with "%s"', async (time, expectedGreeting) => {
    await renderHome({ now: `2027-03-22T${time}:00` });

    expect(screen.getByText(expectedGreeting)).toBeOnTheScreen();
  });

  it.each([
    ['member', 'Start Panic Flow', 'PanicFlow'],
    ['member', 'Support services', 'SupportServices'],
    ['member', /^Library,/, 'Library'],
    ['member', /^Stats,/, 'Stats'],
    ['member', /^Tools,/, 'Tools'],
    ['member', /^Safety plan,/, 'SafetyPlan'],
    ['member', /^Active days:/, 'Journey'],
    ['supporter', 'Open my Circles', 'Circles'],
    ['supporter', /Read the guide$/, 'Article'],
    ['supporter', /^Start Panic Flow/, 'PanicFlow'],
    ['supporter', /^Start my own Journey/, 'Onboarding'],
  ])('takes a %s from %s to %s', async (role, buttonName, expectedRouteName) => {
    const { navigationRef } = await renderHome({ profile: { role } });

    await pressButton(buttonName);

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });

  it('offers to finish setting up when onboarding was skipped', async () => {
    await renderHome({ profile: { onboardingCompletedAt: null } });

    expect(queryButton(/Finish setting up$/)).toBeOnTheScreen();
  });

  it("marks today's Focus as done", async () => {
    const { services } = await renderHome({ dailySignals: [buildDailySignal()] });

    await pressControl('checkbox', 'Mark today’s focus as done');

    expect(readStoredRecords(services, 'dailySignals')).toMatchObject([{ isFocusDone: true }]);
  });

  it('asks for a new check-in at local midnight', async () => {
    await renderHome({ now: '2027-03-22T23:59:00', dailySignals: [buildDailySignal()] });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('How are you today?')).toBeOnTheScreen();
  });

  it('asks for a new check-in on returning to the foreground the next day', async () => {
    const { services } = await renderHome({ dailySignals: [buildDailySignal()] });

    await runAction(() => services.appState.setStatus('background'));
    jest.setSystemTime(new Date('2027-03-23T07:00:00'));
    await runAction(() => services.appState.setStatus('active'));

    expect(screen.getByText('How are you today?')).toBeOnTheScreen();
  });
});

describe('the streak on Home', () => {
  it.each([
    ['2027-03-18T21:00:00', 'Streak: 3 days. Best: 3 days'],
    ['2027-03-19T00:00:00', 'Streak: 0 days. Best: 3 days'],
  ])('after activity from Monday to Wednesday, reads at %s "%s"', async (now, expectedName) => {
    await renderHome({ now, dailySignals: MONDAY_TO_WEDNESDAY });

    expect(queryButton(expectedName)).toBeOnTheScreen();
  });

  it('is unchanged by a lapse', async () => {
    await renderHome({
      now: '2027-03-17T21:00:00',
      profile: { behaviours: ['vaping'] },
      quitPlans: [buildQuitPlan()],
      lapses: [buildLapse({ occurredAt: '2027-03-16T12:00:00.000Z' })],
      dailySignals: MONDAY_TO_WEDNESDAY,
    });

    expect(queryButton(/^Streak: 3 days/)).toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await renderHome();

    await pressButton(/^Streak:/);
    await pressButton('Hide my streak');

    expect(queryButton(/^Streak:/)).not.toBeOnTheScreen();
  });
});

describe('Journey progress on Home', () => {
  it.each([
    ['2027-03-03T11:00:00', 'Vape-free: 19 days. 11 to go until day 30'],
    ['2027-03-26T09:00:00', 'Vape-free: 0 days. Starts Friday'],
    ['2026-02-15T09:00:00', 'Vape-free: 400 days. Every milestone reached'],
  ])('for a quit date of %s reads "%s"', async (localQuitTime, expectedName) => {
    const quitPlan = buildQuitPlan({ quitAt: new Date(localQuitTime).toISOString() });

    await renderHome({ profile: { behaviours: ['vaping'] }, quitPlans: [quitPlan] });

    expect(queryButton(expectedName)).toBeOnTheScreen();
  });
});

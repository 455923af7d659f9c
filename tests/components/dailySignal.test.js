import { FOCUS_ACTIONS } from '@leeward/domain/focusActions';
import { MINUTE_MS } from '@leeward/domain/localDate';
import { screen } from '@testing-library/react-native';
import { i18n } from '../../content/i18n';
import {
  buildDailySignal,
  buildPreferences,
  buildProfile,
} from '../../domain/tests/recordBuilders';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const NOTE_LABEL = 'Add a note (optional)';

function renderDailySignal({ profile, preferences, dailySignals = [], ...options } = {}) {
  const records = {
    profiles: [buildProfile(profile)],
    preferences: [buildPreferences(preferences)],
    dailySignals,
  };
  return renderApp({ route: ['DailySignal'], records, ...options });
}

async function rateDay() {
  await pressControl('radio', /^Mood 4/);
  await pressButton('Lower: Craving');
  await pressControl('radio', /^Sleep 3/);
}

describe('the Daily Signal form', () => {
  it("stores the answers under today's date", async () => {
    const { services } = await renderDailySignal();

    await rateDay();
    await pressControl('checkbox', 'Headache');
    await typeText(NOTE_LABEL, ' Long day ');
    await pressButton('Get today’s focus');

    expect(readStoredRecords(services, 'dailySignals')).toMatchObject([
      {
        date: '2027-03-22',
        mood: 4,
        craving: 4,
        sleep: 3,
        bodySignals: ['headache'],
        note: 'Long day',
      },
    ]);
  });

  it('names the ratings that are missing', async () => {
    await renderDailySignal();

    await pressControl('radio', /^Mood 4/);
    await pressButton('Get today’s focus');

    expect(screen.getByText('Still to rate: Craving, Sleep')).toBeOnTheScreen();
  });

  it('does not ask for a craving rating when the focus is anxiety', async () => {
    await renderDailySignal({ profile: { focus: 'anxiety' } });

    await pressButton('Get today’s focus');

    expect(screen.getByText('Still to rate: Mood, Sleep')).toBeOnTheScreen();
  });

  it('stores one record after a double tap', async () => {
    const { services } = await renderDailySignal();

    await rateDay();
    await pressButtonTwice('Get today’s focus');

    expect(readStoredRecords(services, 'dailySignals')).toHaveLength(1);
  });

  it('restores an unsaved note when it opens again', async () => {
    await renderDailySignal();

    await typeText(NOTE_LABEL, 'Half a thought');
    await pressButton('Back');
    await advanceTime(1000);
    await pressButton(/^Daily Signal/);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a thought');
  });

  it("does not restore the ratings of yesterday's draft", async () => {
    const draft = { date: '2027-03-21', mood: 1, craving: 9, sleep: 1, bodySignals: [], note: '' };

    await renderDailySignal({ values: { 'drafts/dailySignal': draft } });

    expect(screen.getByRole('radio', { name: /^Mood 1/ })).not.toBeChecked();
  });

  it("returns to Today's Focus when Back is pressed during an edit", async () => {
    await renderDailySignal({ dailySignals: [buildDailySignal({ date: '2027-03-22' })] });
    await pressButton('Edit check-in');

    await pressButton('Back');

    expect(screen.getByText('Why this one')).toBeOnTheScreen();
  });

  it('keeps the date of an edit that is saved after midnight', async () => {
    const { services } = await renderDailySignal({
      now: '2027-03-22T23:59:00',
      dailySignals: [buildDailySignal()],
    });

    await pressButton('Edit check-in');
    await advanceTime(2 * MINUTE_MS);
    await pressControl('radio', /^Mood 5/);
    await pressButton('Update today’s focus');

    expect(readStoredRecords(services, 'dailySignals')).toMatchObject([
      { date: '2027-03-22', mood: 5 },
    ]);
  });
});

describe("Today's Focus", () => {
  const withWarningSign = {
    preferences: { warningSigns: ['tense_jaw'] },
    dailySignals: [buildDailySignal({ bodySignals: ['tense_jaw'] })],
  };

  it('has a title and a body for every action', () => {
    const keys = FOCUS_ACTIONS.flatMap(({ id }) => [`actions.${id}.title`, `actions.${id}.body`]);

    expect(keys.filter((key) => !i18n.exists(key, { ns: 'dailySignal' }))).toEqual([]);
  });

  it('names the goal for which it was chosen', async () => {
    await renderDailySignal({ preferences: { goals: ['save_money'] } });

    await rateDay();
    await pressButton('Get today’s focus');

    expect(screen.getByText('Your goal: Save money')).toBeOnTheScreen();
  });

  it('can be marked as done', async () => {
    const { services } = await renderDailySignal({ dailySignals: [buildDailySignal()] });

    await pressControl('checkbox', 'Mark as done');

    expect(readStoredRecords(services, 'dailySignals')).toMatchObject([{ isFocusDone: true }]);
  });

  it('names a reported warning sign', async () => {
    await renderDailySignal(withWarningSign);

    expect(screen.getByText(/^You noticed: Tense jaw\./)).toBeOnTheScreen();
  });

  it('opens Panic Flow from the warning sign notice', async () => {
    await renderDailySignal(withWarningSign);

    await pressButton('Start Panic Flow now');

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });

  it('shows no notice for a body signal that is not a warning sign', async () => {
    await renderDailySignal({ ...withWarningSign, preferences: { warningSigns: ['restless'] } });

    expect(screen.queryByText(/warning sign/)).not.toBeOnTheScreen();
  });

  it('shows the crisis line when the note suggests self-harm', async () => {
    await renderDailySignal({
      dailySignals: [buildDailySignal({ note: 'I want to kill myself' })],
    });

    expect(screen.getByRole('button', { name: 'Call Samaritans' })).toBeOnTheScreen();
  });

  it('shows no other notice beside the crisis card', async () => {
    const signal = buildDailySignal({ date: '2027-03-22', mood: 1, note: 'I want to kill myself' });

    await renderDailySignal({ dailySignals: [signal] });

    expect(screen.queryByText(/^A very low day/)).toBeNull();
  });

  it('offers support services after the lowest mood', async () => {
    const { navigationRef } = await renderDailySignal({
      dailySignals: [buildDailySignal({ mood: 1 })],
    });

    await pressButton('Get help');

    expect(navigationRef.getCurrentRoute().name).toBe('SupportServices');
  });
});

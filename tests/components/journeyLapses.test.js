import { screen } from '@testing-library/react-native';
import { buildLapse, buildPreferences } from '../../domain/tests/recordBuilders';
import { buildQuitRecords, renderJourney } from '../support/journey';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { advanceTime, pressButton, pressControl, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const NOTE_LABEL = 'What was going on? (optional)';
const TRANSITION_DURATION_MS = 1000;

async function pressAndAwaitTransition(name) {
  await pressButton(name);
  await advanceTime(TRANSITION_DURATION_MS);
}

async function recordLapse() {
  await pressButton('I slipped');
  await pressAndAwaitTransition('Save');
}

async function changeHour(direction) {
  await pressButton(/Change the time$/);
  await pressButton(`${direction}: Hour`);
  await pressButton('Set time');
}

describe('recording a lapse', () => {
  it('restarts the current count', async () => {
    await renderJourney();

    await recordLapse();
    await pressAndAwaitTransition('Back to my Journey');

    expect(screen.getByRole('heading', { name: '0 days' })).toBeOnTheScreen();
  });

  it('shows the milestones that are kept', async () => {
    await renderJourney();

    await recordLapse();

    expect(screen.getByLabelText('Milestones, 4')).toBeOnTheScreen();
  });

  it.each([
    ['gentle', /^You’ve gone 21 days before/],
    ['direct', /^You’ve done 21 days/],
    ['motivational', /^You built 21 days/],
  ])('recalls the best run in the %s coaching style', async (coachingStyle, expected) => {
    await renderJourney({ records: { preferences: [buildPreferences({ coachingStyle })] } });

    await recordLapse();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['alcohol', 1],
    ['vaping', 0],
  ])('follows a lapse of %s with %i withdrawal warnings', async (behaviour, expected) => {
    await renderJourney({ records: buildQuitRecords({ behaviour }) });

    await recordLapse();

    expect(screen.queryAllByText('Stopping suddenly can be dangerous')).toHaveLength(expected);
  });

  it('shows the crisis line after a note that suggests self-harm', async () => {
    await renderJourney();
    await pressButton('I slipped');

    await typeText(NOTE_LABEL, 'I want to kill myself');
    await pressAndAwaitTransition('Save');

    expect(screen.getByRole('button', { name: 'Call Samaritans' })).toBeOnTheScreen();
  });

  it('restores the count with Undo', async () => {
    await renderJourney();
    await recordLapse();

    await pressAndAwaitTransition('Undo');

    expect(screen.getByRole('heading', { name: '21 days' })).toBeOnTheScreen();
  });

  it('stores one record after a double tap on Save', async () => {
    const { services } = await renderJourney();
    await pressButton('I slipped');
    await typeText(NOTE_LABEL, ' After work ');

    await pressButtonTwice('Save');

    expect(readStoredRecords(services, 'lapses')).toMatchObject([
      { quitPlanId: 'vaping', occurredAt: '2027-03-22T12:00:00.000Z', note: 'After work' },
    ]);
  });

  it.each([
    ['Later', /^That time hasn’t come yet/],
    ['Earlier', /^That’s before you quit/],
  ])('explains why a time an hour %s cannot be saved', async (direction, expected) => {
    await renderJourney({ records: buildQuitRecords({ quitAt: '2027-03-22T11:30:00.000Z' }) });
    await pressButton('I slipped');

    await changeHour(direction);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not store a lapse in the future', async () => {
    const { services } = await renderJourney({ now: '2027-03-22T12:00:00' });
    await pressButton('I slipped');

    await changeHour('Later');
    await pressButton('Save');

    expect(readStoredRecords(services, 'lapses')).toEqual([]);
  });

  it('names the limit of a note that is too long', async () => {
    await renderJourney();
    await pressButton('I slipped');

    await typeText(NOTE_LABEL, 'a'.repeat(1001));
    await pressButton('Save');

    expect(screen.getByText('Keep this to 1000 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps an unsaved note after Back', async () => {
    await renderJourney();
    await pressButton('I slipped');
    await typeText(NOTE_LABEL, 'After work');

    await pressAndAwaitTransition('Back');
    await pressButton('I slipped');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('After work');
  });
});

describe('the lapse history', () => {
  // Recorded in Tokyo, where it was already 21 March.
  const lapse = buildLapse({ utcOffsetMinutes: 540, localDate: '2027-03-21' });

  async function openHistory() {
    const result = await renderJourney({ records: { lapses: [lapse] } });
    await pressButton('History');
    return result;
  }

  it('keeps the original date and offset when only the note is edited', async () => {
    const { services } = await openHistory();

    await pressButton('Edit the slip on 21 Mar 2027');
    await typeText(NOTE_LABEL, 'Jet lag');
    await pressButton('Save');

    expect(readStoredRecords(services, 'lapses')).toEqual([{ ...lapse, note: 'Jet lag' }]);
  });

  it('moves a lapse to another day of the time zone in which it was recorded', async () => {
    const { services } = await openHistory();

    await pressButton(/^Edit the slip/);
    await pressButton(/Change the day$/);
    await pressControl('radio', '10 Mar 2027');
    await pressButton('Save');

    expect(readStoredRecords(services, 'lapses')).toMatchObject([
      { id: lapse.id, occurredAt: '2027-03-09T21:00:00.000Z', localDate: '2027-03-10' },
    ]);
  });

  it('joins the two runs when the lapse between them is removed', async () => {
    await openHistory();

    await pressButton(/^Remove the slip/);
    await pressAndAwaitTransition('Back to my Journey');

    expect(screen.getByRole('heading', { name: '21 days' })).toBeOnTheScreen();
  });

  it('restores a removed lapse with Undo', async () => {
    const { services } = await openHistory();
    await pressButton(/^Remove the slip/);

    await pressButton('Undo');

    expect(readStoredRecords(services, 'lapses')).toEqual([lapse]);
  });
});

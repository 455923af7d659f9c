import { DAY_STAGES } from '@leeward/domain/guidance';
import { PRESET_IDS } from '@leeward/domain/options';
import { screen } from '@testing-library/react-native';
import guidance from '../../content/locales/en/guidance.json';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder';
import { buildPreferences } from '../../domain/tests/recordBuilders';
import { buildReminder } from '../../domain/tests/reminderBuilder';
import { buildEveningSessions, buildQuitRecords, renderJourney } from '../support/journey';
import { pressButton } from '../support/renderApp';

describe('guidance content', () => {
  const dayStageIds = DAY_STAGES.map(({ id }) => id);

  it.each([
    ['anxiety', dayStageIds],
    ['cravings', ['preparation', 'after_lapse', ...dayStageIds]],
    ['both', ['preparation', 'after_lapse', ...dayStageIds]],
  ])('covers every stage of the topic %s', (topic, expected) => {
    expect(Object.keys(guidance[topic])).toEqual(expected);
  });

  it('has advice for every preset trigger', () => {
    expect(PRESET_IDS.triggers.filter((id) => !guidance.triggers[id])).toEqual([]);
  });
});

describe('guidance with Premium', () => {
  async function openGuidance(records) {
    await renderJourney({ records, values: { entitlement: buildEntitlement() } });
    await pressButton(/Read your guidance$/);
  }

  it('shows the last step of the current stage', async () => {
    await openGuidance();

    expect(screen.getByText(/^Write a fairer sentence/)).toBeOnTheScreen();
  });

  it('advises on a logged trigger', async () => {
    await openGuidance({ flowSessions: buildEveningSessions(2, { triggers: ['work_stress'] }) });

    expect(screen.getByText(/^Put a five-minute gap between work/)).toBeOnTheScreen();
  });

  it('shows a trigger in the user’s own words', async () => {
    await openGuidance({ preferences: [buildPreferences({ triggers: ['Bus: route 9.'] })] });

    expect(screen.getByText('Bus: route 9.')).toBeOnTheScreen();
  });

  it.each([
    [13, 'Not enough data yet'],
    [14, /^Hardest from 8\spm to 9\spm$/],
  ])('heads the hours after %i days of data with %s', async (dayCount, expected) => {
    await openGuidance({ flowSessions: buildEveningSessions(dayCount) });

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('offers the existing reminder before a risk window instead of a second one', async () => {
    const reminders = [buildReminder({ time: '19:45' })];

    await openGuidance({ flowSessions: buildEveningSessions(14), reminders });

    expect(screen.getByRole('button', { name: /^Edit my 7:45\spm reminder$/ })).toBeOnTheScreen();
  });

  it('opens another stage', async () => {
    await openGuidance();

    await pressButton(/Days 30 to 89$/);

    expect(screen.getByText(/^Go for a short, set time/)).toBeOnTheScreen();
  });
});

describe('guidance without Premium', () => {
  function openPreview(dayCount) {
    return renderJourney({
      route: ['Guidance'],
      records: { flowSessions: buildEveningSessions(dayCount) },
    });
  }

  it('withholds the later steps, the trigger advice and the hours', async () => {
    await openPreview(14);

    expect(screen.queryByText(/^Write a fairer|^Put a five-minute gap|^Hardest from/)).toBeNull();
  });

  it('says when Premium could not show the hours yet', async () => {
    await openPreview(5);

    expect(screen.getByText('Not enough data yet: 5 of 14 days')).toBeOnTheScreen();
  });

  it.each([
    ['alcohol', '2027-03-16T09:00:00.000Z', 1],
    ['alcohol', '2027-03-15T09:00:00.000Z', 0],
    ['vaping', '2027-03-16T09:00:00.000Z', 0],
  ])('for quitting %s at %s shows %i withdrawal warnings', async (behaviour, quitAt, expected) => {
    await renderJourney({ route: ['Guidance'], records: buildQuitRecords({ behaviour, quitAt }) });

    expect(screen.queryAllByText('Stopping suddenly can be dangerous')).toHaveLength(expected);
  });

  it('tells the paywall which feature led to it', async () => {
    const { navigationRef } = await openPreview(0);

    await pressButton('See Premium');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'guidance' },
    });
  });
});

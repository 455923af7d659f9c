import { screen } from '@testing-library/react-native';
import {
  buildFlowSession,
  buildPreferences,
  buildProfile,
} from '../../domain/tests/recordBuilders';
import {
  buildSafetyPlan,
  buildThoughtRecord,
  buildUrgePlan,
} from '../../domain/tests/toolBuilders';
import { renderWithPremium } from '../support/billing';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { advanceTime, pressButton, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

/** Types one answer for each step, and stays on the step of the last answer. */
async function typeAnswers([firstAnswer, ...laterAnswers]) {
  await typeText(/^Your answer/, firstAnswer);
  for (const answer of laterAnswers) {
    await pressButton(/^(Next|Skip)$/);
    await typeText(/^Your answer/, answer);
  }
}

describe('a tool without Premium', () => {
  it.each([
    [/^If-then plans/, 'Get up and walk round the block'],
    [/^Thought record/, 'I’m going to lose my job'],
    [/^Play it forward/, 'Relief, then I want another'],
    [/^My breathing/, 'In 4 · Hold 2 · Out 8'],
  ])('previews %s with an example', async (toolName, expectedText) => {
    await renderApp({ route: ['Tools'] });

    await pressButton(toolName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers neither adding nor editing', async () => {
    await renderApp({ route: ['UrgePlans'], records: { urgePlans: [buildUrgePlan()] } });

    expect(screen.queryAllByRole('button', { name: /^(Make a plan|Edit:)/ })).toEqual([]);
  });

  it('keeps the details of a saved entry readable', async () => {
    await renderApp({
      route: ['ThoughtRecords'],
      records: { thoughtRecords: [buildThoughtRecord()] },
    });

    await pressButton('Show the details');

    expect(screen.getByText('Ari asked me to dinner last week')).toBeOnTheScreen();
  });

  it('deletes a saved entry', async () => {
    const { services } = await renderApp({
      route: ['UrgePlans'],
      records: { urgePlans: [buildUrgePlan()] },
    });

    await pressButton(/^Delete:/);
    await pressButton('Delete');

    expect(readStoredRecords(services, 'urgePlans')).toEqual([]);
  });
});

describe('the if-then planner', () => {
  it('stores one plan after a double tap', async () => {
    const { services } = await renderWithPremium('UrgePlanEditor');

    await typeAnswers([' I get home ', 'Put the kettle on', '']);
    await pressButtonTwice('Save');

    expect(readStoredRecords(services, 'urgePlans')).toMatchObject([
      { situation: 'I get home', action: 'Put the kettle on', fallbackAction: null },
    ]);
  });

  it('returns to the list after a double tap', async () => {
    const { navigationRef } = await renderWithPremium('UrgePlans');

    await pressButton('Make a plan');
    await typeAnswers(['I get home', 'Put the kettle on', '']);
    await pressButtonTwice('Save');

    expect(navigationRef.getCurrentRoute().name).toBe('UrgePlans');
  });

  it.each([
    ['a blank answer', '  ', 'Please fill this in.'],
    ['301 characters', 'a'.repeat(301), 'Keep this to 300 characters or fewer.'],
  ])('rejects %s', async (_description, answer, expectedError) => {
    await renderWithPremium('UrgePlanEditor');

    await typeAnswers([answer]);
    await pressButton('Next');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('appends a logged trigger to the typed text', async () => {
    await renderWithPremium('UrgePlanEditor', {
      flowSessions: [buildFlowSession({ triggers: ['boredom'] })],
    });

    await typeAnswers(['It is Sunday']);
    await pressButton('I’m bored');

    expect(screen.getByLabelText('Your answer').props.value).toBe('It is Sunday\nI’m bored');
  });

  it('suggests a safety plan contact as the fallback action', async () => {
    await renderWithPremium('UrgePlanEditor', { safetyPlans: [buildSafetyPlan()] });

    await typeAnswers(['I get home', 'Put the kettle on', '']);

    expect(screen.getByRole('button', { name: 'Call Jo' })).toBeOnTheScreen();
  });

  it('replaces an edited plan', async () => {
    const plan = buildUrgePlan();
    const { services } = await renderWithPremium('UrgePlans', { urgePlans: [plan] });

    await pressButton(/^Edit:/);
    await typeAnswers([plan.situation, 'Cycle home', plan.fallbackAction]);
    await pressButton('Save');

    expect(readStoredRecords(services, 'urgePlans')).toEqual([{ ...plan, action: 'Cycle home' }]);
  });
});

describe('a draft', () => {
  async function leaveUnfinishedPlan() {
    await renderWithPremium('UrgePlans');
    await pressButton('Make a plan');
    await typeAnswers(['I get ho']);
    await pressButton('Back');
    await advanceTime(1000);
  }

  it('reopens with the typed text', async () => {
    await leaveUnfinishedPlan();

    await pressButton('Continue my draft');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('I get ho');
  });

  it('is discarded after a confirmation', async () => {
    await leaveUnfinishedPlan();

    await pressButton('Discard');
    await pressButton('Discard draft');
    await pressButton('Make a plan');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });
});

describe('an answer that suggests self-harm', () => {
  it.each(['UrgePlanEditor', 'ThoughtRecordEditor', 'UrgeProjectionEditor'])(
    'shows the crisis line in %s',
    async (routeName) => {
      await renderWithPremium(routeName);

      await typeAnswers(['I want to cut myself']);

      expect(screen.getByRole('button', { name: 'Call Samaritans' })).toBeOnTheScreen();
    },
  );

  it.each([
    ['UrgePlanEditor', 'Next', ['I want to cut myself']],
    ['ThoughtRecordEditor', 'Open my safety plan', ['', 'I want to kill myself']],
    ['UrgeProjectionEditor', 'Open my safety plan', ['I want to cut myself']],
  ])('is followed in %s by "%s"', async (routeName, expected, answers) => {
    await renderWithPremium(routeName);

    await typeAnswers(answers);

    const button = screen.getByRole('button', { name: /^(Next|Open my safety plan)$/ });
    expect(button).toHaveAccessibleName(expected);
  });
});

describe('the thought record', () => {
  it('stores skipped steps and an untouched rating as null', async () => {
    const { services } = await renderWithPremium('ThoughtRecordEditor');

    await typeAnswers(['', 'I always fail', '', 'I passed in May', 'I fail sometimes']);
    await pressButton(/^Lower/);
    await pressButton('Save');

    expect(readStoredRecords(services, 'thoughtRecords')).toMatchObject([
      {
        situation: null,
        thought: 'I always fail',
        evidenceFor: null,
        beliefBefore: null,
        beliefAfter: 4,
      },
    ]);
  });
});

describe('Play it forward', () => {
  it("stores an outcome that was suggested from the user's goal", async () => {
    const { services } = await renderWithPremium('UrgeProjectionEditor', {
      preferences: [buildPreferences({ goals: ['save_money'] })],
    });

    await typeAnswers(['Bet', 'A rush', 'No rent', '']);
    await pressButton(/Save money$/);
    await pressButton('Save');

    expect(readStoredRecords(services, 'urgeProjections')).toMatchObject([
      { urge: 'Bet', resistedOutcome: 'I’m a day closer to my goal: Save money' },
    ]);
  });

  it("suggests the urge of the user's behaviour", async () => {
    await renderWithPremium('UrgeProjectionEditor', {
      profiles: [buildProfile({ behaviours: ['gambling'] })],
    });

    expect(screen.getByRole('button', { name: 'I want to place a bet' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { createFakeLocaleService } from '../../dev/fakes/deviceState';
import { buildProfile, buildQuitPlan } from '../../domain/tests/recordBuilders';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const COST_LABEL = /^What did it cost/;
const route = ['QuitPlanEditor', { behaviour: 'vaping' }];
const quitPlan = buildQuitPlan({ dailyCost: 4.6, currency: 'EUR' });
const records = { profiles: [buildProfile({ behaviours: ['vaping'] })], quitPlans: [quitPlan] };
const germanServices = {
  locale: createFakeLocaleService({
    languageTag: 'de-DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  }),
};

describe('a new quit plan', () => {
  it('stores "4,60" in a German locale as 4.60 euros', async () => {
    const { services } = await renderApp({ route, services: germanServices });

    await typeText(COST_LABEL, '4,60');
    await pressButton('Save');

    expect(readStoredRecords(services, 'quitPlans')).toMatchObject([
      { dailyCost: 4.6, currency: 'EUR' },
    ]);
  });

  it('shows the yearly saving while the cost is typed', async () => {
    await renderApp({ route });

    await typeText(COST_LABEL, '£4.60');

    expect(screen.getByText('That’s about £1,679 back in a year.')).toBeOnTheScreen();
  });

  it('names the problem with an invalid cost', async () => {
    await renderApp({ route });

    await typeText(COST_LABEL, 'a fiver');
    await pressButton('Save');

    expect(screen.getByText(/^Enter an amount in digits/)).toBeOnTheScreen();
  });

  it('stores the chosen currency when the locale has none', async () => {
    const locale = createFakeLocaleService({ currencyCode: null });
    const { services } = await renderApp({ route, services: { locale } });

    await typeText(COST_LABEL, '5');
    await pressControl('radio', 'USD');
    await pressButton('Save');

    expect(readStoredRecords(services, 'quitPlans')).toMatchObject([{ currency: 'USD' }]);
  });

  it('stores a date from the calendar as its local midnight', async () => {
    const { services } = await renderApp({ route });

    await pressButton(/choose another date$/);
    await pressControl('radio', '5 Mar 2027');
    await pressButton('Save');

    expect(readStoredRecords(services, 'quitPlans')).toMatchObject([
      { quitAt: new Date('2027-03-05T00:00:00').toISOString() },
    ]);
  });

  it.each(['Alcohol', 'Another behaviour'])(
    'shows the withdrawal advice first for %s',
    async (name) => {
      await renderApp({ route: ['QuitPlanEditor'] });

      await pressButton(name);

      expect(screen.getByRole('heading', { name: 'Before you set a date' })).toBeOnTheScreen();
    },
  );

  it('stores the custom name of another behaviour', async () => {
    const { services } = await renderApp({ route: ['QuitPlanEditor', { behaviour: 'other' }] });
    await pressControl('checkbox', 'I’ve read this advice');
    await pressButton('Continue');

    await typeText('What do you call it?', ' Energy drinks ');
    await pressButton('Save');

    expect(readStoredRecords(services, 'quitPlans')).toMatchObject([
      { customName: 'Energy drinks' },
    ]);
  });

  it('widens the anxiety focus to include the behaviour', async () => {
    const profiles = [buildProfile({ focus: 'anxiety' })];
    const { services } = await renderApp({ route, records: { profiles } });

    await pressButton('Save');

    expect(readStoredRecords(services, 'profiles')).toMatchObject([
      { focus: 'both', behaviours: ['vaping'] },
    ]);
  });

  it('makes one record on a double tap', async () => {
    const { services } = await renderApp({ route });

    await pressButtonTwice('Save');

    expect(readStoredRecords(services, 'quitPlans')).toHaveLength(1);
  });
});

describe('an existing quit plan', () => {
  async function removeBehaviour() {
    await pressButton('Stop counting this');
    await pressButton('Stop counting');
  }

  it.each([
    ['British', {}],
    ['German', germanServices],
  ])('is unchanged by a save without edits in a %s locale', async (_, localeServices) => {
    const { services } = await renderApp({ route, records, services: localeServices });

    await pressButton('Save');

    expect(readStoredRecords(services, 'quitPlans')).toEqual([quitPlan]);
  });

  it('leaves the profile when it is removed', async () => {
    const { services } = await renderApp({ route, records });

    await removeBehaviour();

    expect(readStoredRecords(services, 'profiles')).toMatchObject([{ behaviours: [] }]);
  });

  it('stays stored when it is removed', async () => {
    const { services } = await renderApp({ route, records });

    await removeBehaviour();

    expect(readStoredRecords(services, 'quitPlans')).toEqual([quitPlan]);
  });

  it('leaves the profile after a confirmed change to the anxiety focus', async () => {
    const { services } = await renderApp({
      route: ['AnswerEditor', { question: 'focus' }],
      records,
    });

    await pressControl('radio', /^Anxiety/);
    await pressButton('Change my focus');

    expect(readStoredRecords(services, 'profiles')).toMatchObject([
      { focus: 'anxiety', behaviours: [] },
    ]);
  });
});

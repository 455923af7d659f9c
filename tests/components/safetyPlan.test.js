import { screen } from '@testing-library/react-native';
import { buildPreferences } from '../../domain/tests/recordBuilders';
import { buildSafetyPlan } from '../../domain/tests/toolBuilders';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const route = ['SafetyPlan'];
const records = { safetyPlans: [buildSafetyPlan({ reasons: ['My dog', 'Spring'] })] };
const REASON_LABEL = 'Who or what matters to you?';

function readPlan(services) {
  return readStoredRecords(services, 'safetyPlans')[0];
}

describe('the safety plan', () => {
  it('opens from support services without an account or Premium', async () => {
    await renderApp({ route: ['SupportServices'], records });

    await pressButton(/safety plan/i);

    expect(screen.getByText('My dog')).toBeOnTheScreen();
  });

  it.each([
    [/^Jo,/, 'tel:+447700900123'],
    ['Call Samaritans', 'tel:116123'],
    ['Emergency: 999', 'tel:999'],
  ])('dials %s with one tap', async (buttonName, expectedUrl) => {
    const { services } = await renderApp({ route, records });

    await pressButton(buttonName);

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  it("suggests the user's own warning signs", async () => {
    const preferences = [buildPreferences({ warningSigns: ['isolating'] })];
    const { services } = await renderApp({ route, records: { preferences } });

    await pressButton('Add a warning sign');
    await pressButton('Pulling away');
    await pressButton('Save');

    expect(readPlan(services).warningSigns).toEqual(['Pulling away']);
  });

  it('stores one contact after a double tap', async () => {
    const { services } = await renderApp({ route });

    await pressButton('Add someone to call');
    await typeText('Name', ' Ari ');
    await typeText('Phone number', '07700 900456');
    await pressButtonTwice('Save');

    expect(readPlan(services).contacts).toEqual([{ name: 'Ari', number: '07700 900456' }]);
  });

  it('keeps the position of an edited item', async () => {
    const { services } = await renderApp({ route, records });

    await pressButton('Edit: My dog');
    await typeText(REASON_LABEL, 'Biscuit');
    await pressButton('Save');

    expect(readPlan(services).reasons).toEqual(['Biscuit', 'Spring']);
  });

  it('does not add the same item twice', async () => {
    const { services } = await renderApp({ route, records });

    await pressButton('Add a reason');
    await typeText(REASON_LABEL, 'Spring ');
    await pressButton('Save');

    expect(readPlan(services).reasons).toEqual(['My dog', 'Spring']);
  });

  it('removes an item', async () => {
    const { services } = await renderApp({ route, records });

    await pressButton('Edit: My dog');
    await pressButton('Remove from my plan');

    expect(readPlan(services).reasons).toEqual(['Spring']);
  });

  it('rejects a blank item', async () => {
    await renderApp({ route });

    await pressButton('Add a reason');
    await typeText(REASON_LABEL, '  ');
    await pressButton('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('restores unsaved text when the form opens again', async () => {
    await renderApp({ route });

    await pressButton('Add a reason');
    await typeText(REASON_LABEL, 'My sis');
    await pressButton('Close');
    await pressButton('Add a reason');

    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('My sis');
  });

  it('disables adding to a full list', async () => {
    const reasons = Array.from({ length: 40 }, (_, index) => `Reason ${index}`);

    await renderApp({ route, records: { safetyPlans: [buildSafetyPlan({ reasons })] } });

    expect(screen.getByRole('button', { name: /^This list is full/ })).toBeDisabled();
  });
});

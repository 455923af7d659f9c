import { screen } from '@testing-library/react-native';
import { buildPreferences } from '../../domain/tests/recordBuilders';
import { buildBreathingPattern } from '../../domain/tests/toolBuilders';
import { renderWithPremium } from '../support/billing';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

describe('a breathing pattern', () => {
  const pace = { inhaleSec: 3, holdSec: 0, exhaleSec: 7 };
  const breathingPatterns = [buildBreathingPattern(pace)];
  const preferences = [buildPreferences({ breathingPace: pace })];
  const readPace = (services) => readStoredRecords(services, 'preferences')[0].breathingPace;

  it('is stored with its adjusted phases', async () => {
    const { services } = await renderWithPremium('BreathingPatternEditor');

    await typeText('Name', 'Desk');
    await pressControl('radio', 'Even');
    await pressButton('Longer: Breathe out');
    await pressButton('Save');

    expect(readStoredRecords(services, 'breathingPatterns')).toMatchObject([
      { name: 'Desk', inhaleSec: 5, holdSec: 0, exhaleSec: 6 },
    ]);
  });

  it('cannot have a hold below 0 seconds', async () => {
    await renderWithPremium('BreathingPatternEditor');

    await pressControl('radio', 'Even');

    expect(screen.getByRole('button', { name: 'Shorter: Hold' })).toBeDisabled();
  });

  it('is practised at its own pace', async () => {
    await renderWithPremium('BreathingPatterns', { breathingPatterns });

    await pressButton('Practise');
    await advanceTime(3000);

    expect(screen.getByRole('heading', { name: 'Breathe out' })).toBeOnTheScreen();
  });

  it('can become the pace of Panic Flow', async () => {
    await renderWithPremium('BreathingPatterns', { breathingPatterns });

    await pressButton('Use in Panic Flow');
    await pressButton('Start Panic Flow');

    expect(screen.getByText(/^In 3 · Out 7 .* left$/)).toBeOnTheScreen();
  });

  it('updates the pace of Panic Flow when it is edited while in use', async () => {
    const { services } = await renderWithPremium('BreathingPatterns', {
      breathingPatterns,
      preferences,
    });

    await pressButton(/^Edit:/);
    await pressButton('Longer: Hold');
    await pressButton('Save');

    expect(readPace(services)).toEqual({ inhaleSec: 3, holdSec: 1, exhaleSec: 7 });
  });

  it('can be replaced by the standard pace without Premium', async () => {
    const { services } = await renderApp({
      route: ['BreathingPatterns'],
      records: { preferences },
    });

    await pressButton('Reset');

    expect(readPace(services)).toEqual({ inhaleSec: 4, holdSec: 4, exhaleSec: 6 });
  });
});

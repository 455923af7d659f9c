import { screen } from '@testing-library/react-native';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder';
import { buildPreferences, buildProfile } from '../../domain/tests/recordBuilders';
import { pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { restartApp, setSwitch } from '../support/settings';
import { readStoredRecords } from '../support/testServices';

const ACCOUNT_ID = '5f0c1d52-8a3b-4c7e-9b1a-2d4e6f8a0b1c';

function renderProfile({ preferences, ...options } = {}) {
  return renderApp({
    route: ['Tabs', { screen: 'Profile' }],
    records: { profiles: [buildProfile()], preferences: [buildPreferences(preferences)] },
    ...options,
  });
}

function renderSettings(routeName, preferences) {
  return renderApp({
    route: [routeName],
    records: { preferences: [buildPreferences(preferences)] },
  });
}

describe('Profile', () => {
  it.each([
    [['Sam,'], 'SignIn'],
    [['Focus and goals', 'Goals'], 'AnswerEditor'],
    [['My Why'], 'Why'],
    [['Breathing', 'Make your own pattern'], 'BreathingPatterns'],
    [['Safety plan'], 'SafetyPlan'],
    [['Recovery tools'], 'Tools'],
    [['Reminders'], 'Reminders'],
    [['Widgets and watch'], 'Widgets'],
    [['Privacy and data', 'Export'], 'ExportData'],
    [['Privacy and data', 'Erase'], 'DeleteData'],
    [['Subscription'], 'Subscription'],
    [['About Leeward', 'Terms of use'], 'Legal'],
  ])('leads through %j to %s', async (rowTitles, expectedRouteName) => {
    const { navigationRef } = await renderProfile();

    for (const title of rowTitles) await pressButton(new RegExp(`^${title}`));

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });

  it.each([
    [{ tier: 'free', productId: null, expiresAt: null }, 'Free plan'],
    [{}, 'Premium'],
    [{ inTrial: true }, 'Premium trial'],
  ])('names the entitlement %j as "%s"', async (overrides, expected) => {
    const entitlement = buildEntitlement(overrides);

    await renderProfile({ accountId: ACCOUNT_ID, values: { entitlement } });

    expect(screen.getByRole('button', { name: `Subscription, ${expected}` })).toBeOnTheScreen();
  });

  it.each([
    ['07:00', /^None on · quiet 10:00\spm to 7:00\sam$/],
    ['22:00', /^None on$/],
  ])('summarises quiet hours from 22:00 to %s', async (quietEnd, expected) => {
    await renderProfile({ preferences: { quietStart: '22:00', quietEnd } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [' Jo ', 'Jo'],
    ['  ', null],
  ])('stores the name "%s" as %s', async (text, displayName) => {
    const { services } = await renderProfile();

    await pressButton(/^Your name/);
    await typeText(/^First name/, text);
    await pressButton('Save');

    expect(readStoredRecords(services, 'profiles')).toMatchObject([{ displayName }]);
  });
});

describe('preferences', () => {
  it.each(['Sound', 'Haptics', 'Show my streak'])(
    'keeps "%s" off after a restart',
    async (name) => {
      const { services } = await renderSettings('AppearanceSettings');

      await setSwitch(name, false);
      await restartApp(services, ['AppearanceSettings']);

      expect(screen.getByRole('switch', { name })).not.toBeChecked();
    },
  );

  it.each([
    [{ colorScheme: 'dark' }, ['AppearanceSettings'], 'Dark'],
    [{ responseDepth: 'brief' }, ['AiSettings'], 'Brief'],
    [{ breathingDurationSec: 180 }, ['BreathingSettings'], '3 min'],
    [{ breathingPace: { holdSec: 0 } }, ['BreathingSettings'], /^Without a hold/],
    [{ background: 'night' }, ['AnswerEditor', { question: 'background' }], 'Night'],
    [{ voiceId: 'low' }, ['AnswerEditor', { question: 'voice' }], /^Low/],
    [{ coachingStyle: 'direct' }, ['AnswerEditor', { question: 'coachingStyle' }], /^Direct/],
  ])('stores %j as soon as it is chosen', async (expected, route, optionName) => {
    const { services } = await renderApp({ route });

    await pressControl('radio', optionName);

    expect(readStoredRecords(services, 'preferences')).toMatchObject([expected]);
  });

  it('silences the next Panic Flow when sound is switched off', async () => {
    const { services } = await renderSettings('AppearanceSettings');

    await setSwitch('Sound', false);
    await pressButton('Start Panic Flow');

    expect(services.tones.playedCues).toEqual([]);
  });

  it('shows a custom breathing pace as selected', async () => {
    const breathingPace = { inhaleSec: 3, holdSec: 2, exhaleSec: 7 };

    await renderSettings('BreathingSettings', { breathingPace });

    expect(
      screen.getByRole('radio', { name: 'My own pattern, In 3, hold 2, out 7' }),
    ).toBeChecked();
  });
});

describe('AI settings', () => {
  it('stores no consent until the form is accepted', async () => {
    const { services } = await renderSettings('AiSettings');

    await setSwitch('Use the AI companion', true);

    expect(readStoredRecords(services, 'preferences')).toMatchObject([{ aiConsent: false }]);
  });

  it('stores consent when the form is accepted', async () => {
    const { services } = await renderSettings('AiSettings');

    await setSwitch('Use the AI companion', true);
    await pressControl('checkbox', 'I’m 18 or over');
    await pressButton('Agree and turn on AI');

    expect(readStoredRecords(services, 'preferences')).toMatchObject([{ aiConsent: true }]);
  });

  it.each([
    ['Use the AI companion', { aiConsent: false, aiDataSharing: false }],
    ['Share my activity', { aiConsent: true, aiDataSharing: false }],
  ])('switches "%s" off as %j', async (name, expected) => {
    const { services } = await renderSettings('AiSettings', {
      aiConsent: true,
      aiDataSharing: true,
    });

    await setSwitch(name, false);

    expect(readStoredRecords(services, 'preferences')).toMatchObject([expected]);
  });
});

describe('a legal document', () => {
  it('links to the contact details on its published page', async () => {
    const { services } = await renderApp({ route: ['Legal', { document: 'privacy' }] });

    await pressButton('How to contact us');

    expect(services.links.openedUrls).toEqual(['https://leeward.example/privacy#contact']);
  });
});

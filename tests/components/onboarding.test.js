import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../domain/tests/recordBuilders';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { renderOnboardingStep, restartApp } from '../support/settings';
import { readStoredRecords } from '../support/testServices';

describe('onboarding navigation', () => {
  it('goes from the anxiety focus straight to the triggers', async () => {
    await renderOnboardingStep('focus');

    await pressControl('radio', /^Anxiety/);
    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'What tends to set it off?' })).toBeOnTheScreen();
  });

  it('resumes at the same step with its answer after a restart', async () => {
    const { services } = await renderOnboardingStep('warningSigns');
    await pressButton('Continue');
    await pressControl('checkbox', 'Sleep better');

    await restartApp(services);
    await pressButton('Carry on setting up');

    expect(screen.getByRole('checkbox', { name: 'Sleep better' })).toBeChecked();
  });

  it('starts at the first step when the stored step no longer applies', async () => {
    await renderOnboardingStep('quitPlan:vaping');

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 11' })).toBeOnTheScreen();
  });

  it('keeps typed text after Back', async () => {
    await renderOnboardingStep('name');
    await typeText(/^First name/, 'Sam');

    await pressButton('Back');
    await pressButton('Not now');

    expect(screen.getByLabelText(/^First name/)).toHaveDisplayValue('Sam');
  });

  it('stops at the withdrawal advice on a double tap', async () => {
    await renderOnboardingStep('behaviours');
    await pressControl('checkbox', 'Alcohol');

    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.getByText('Stopping suddenly can be dangerous')).toBeOnTheScreen();
  });
});

describe('onboarding answers', () => {
  it.each(['triggers', 'warningSigns', 'goals'])('stores a custom entry in %s', async (kind) => {
    const { services } = await renderOnboardingStep(kind);

    await pressButton('Add my own');
    await typeText('In your own words', ' Sunday evenings ');
    await pressButton('Add');

    expect(readStoredRecords(services, 'preferences')).toMatchObject([
      { [kind]: ['Sunday evenings'] },
    ]);
  });

  it('refuses a name above the length limit', async () => {
    await renderOnboardingStep('name');

    await typeText(/^First name/, 'a'.repeat(41));
    await pressButton('Continue');

    expect(screen.getByText('Keep this to 40 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('the voice preview', () => {
  it('speaks in the voice whose button was pressed', async () => {
    const { services } = await renderOnboardingStep('voice');

    await pressButton('Play the Low voice');

    expect(services.speech.utterances).toMatchObject([{ voiceId: 'low' }]);
  });

  it('offers to stop the voice that replaced another', async () => {
    await renderOnboardingStep('voice');

    await pressButton('Play the Low voice');
    await pressButton('Play the Clear voice');

    expect(screen.getByRole('button', { name: 'Stop the Clear voice' })).toBeOnTheScreen();
  });

  it.each(['Continue', 'Start Panic Flow'])('stops on "%s"', async (buttonName) => {
    const { services } = await renderOnboardingStep('voice');
    await pressButton('Play the Low voice');

    await pressButton(buttonName);

    expect(services.speech.isSpeaking()).toBe(false);
  });

  it('says when the phone cannot speak', async () => {
    const { services } = await renderOnboardingStep('voice');
    services.speech.setAvailable(false);

    await pressButton('Play the Low voice');

    expect(screen.getByText(/^This phone couldn’t play/)).toBeOnTheScreen();
  });
});

describe('AI consent', () => {
  it('is refused without the age confirmation', async () => {
    await renderOnboardingStep('aiConsent');

    await pressButton('Agree and turn on AI');

    expect(screen.getByText(/only for people aged 18 or over/)).toBeOnTheScreen();
  });

  it.each([
    ['Agree and turn on AI', true],
    ['Not now', false],
  ])('is stored on "%s" as %s, with sharing off', async (buttonName, aiConsent) => {
    const { services } = await renderOnboardingStep('aiConsent');

    await pressControl('checkbox', 'I’m 18 or over');
    await pressButton(buttonName);

    expect(readStoredRecords(services, 'preferences')).toMatchObject([
      { aiConsent, aiDataSharing: false },
    ]);
  });
});

describe('completing onboarding', () => {
  async function acceptDisclaimer() {
    await pressControl('checkbox', /^I understand/);
    await pressButton('Start using Leeward');
    await advanceTime(1000);
  }

  it('requires the disclaimer acknowledgement', async () => {
    const { services } = await renderOnboardingStep('disclaimer');

    await pressButton('Start using Leeward');

    expect(readStoredRecords(services, 'profiles')).toEqual([]);
  });

  it('leaves the tabs as the only route', async () => {
    const { navigationRef } = await renderOnboardingStep('disclaimer');

    await acceptDisclaimer();

    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }]);
  });

  it('makes a supporter a member', async () => {
    const records = { profiles: [buildProfile({ role: 'supporter' })] };
    const { services } = await renderOnboardingStep('disclaimer', { records });

    await acceptDisclaimer();

    expect(readStoredRecords(services, 'profiles')).toMatchObject([{ role: 'member' }]);
  });
});

describe('starting onboarding from Profile', () => {
  it.each([
    ['Set up my support', []],
    ['Start my own Journey', [buildProfile({ role: 'supporter' })]],
  ])('opens the first question on "%s"', async (buttonName, profiles) => {
    await renderApp({ route: ['Tabs', { screen: 'Profile' }], records: { profiles } });

    await pressButton(buttonName);

    expect(screen.getByText('What would you like help with?')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildProfile } from '../../domain/tests/recordBuilders';
import { renderPanicFlow } from '../support/panicFlow';
import { pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { adjustControl } from '../support/screenReader';
import { readStoredRecords } from '../support/testServices';

const WAVE_QUESTION = 'How strong is it right now?';
const COOL_WATER_STEP_COUNT = 4;

function renderOnboardedApp(route) {
  return renderApp({ route, records: { profiles: [buildProfile()] } });
}

async function completeEveryStep() {
  await pressButton('Start Panic Flow');
  await pressButton('Next');
  await adjustControl(WAVE_QUESTION, 'increment');
  await pressButton('Next');
  await pressControl('checkbox', 'Work stress');
  await pressButton('Next');
  await pressButton(/^Cool water/);
  for (let index = 0; index < COOL_WATER_STEP_COUNT; index += 1) await pressButton('Next');
  await pressControl('radio', 'Better');
  await adjustControl('How strong is it now?', 'decrement');
  await pressButton('Finish');
}

describe(`Panic Flow with the screen reader of ${Platform.OS}`, () => {
  it('can be completed by roles and labels alone', async () => {
    const { services } = await renderOnboardedApp();

    await completeEveryStep();

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([
      {
        state: 'completed',
        intensityStart: 6,
        triggers: ['work_stress'],
        exerciseId: 'cool_water',
        outcome: 'better',
        intensityEnd: 4,
      },
    ]);
  });

  it('announces each step', async () => {
    const { services } = await renderOnboardedApp();

    await completeEveryStep();

    expect(services.screenReader.announcements).toEqual(
      expect.arrayContaining([
        'Breathe in',
        'Ride the wave',
        'What set it off?',
        'Reset your body',
        'How do you feel now?',
      ]),
    );
  });

  it('reads the rating as a number out of 10', async () => {
    await renderPanicFlow();
    await pressButton('Next');

    await adjustControl(WAVE_QUESTION, 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '6 of 10' });
  });
});

describe(`the screen reader of ${Platform.OS}`, () => {
  it('announces the error of a field', async () => {
    const { services } = await renderOnboardedApp(['SupportServices']);
    await pressButton(/^Add a helpline/);
    await typeText('Phone number', '116 123');

    await pressButton('Save');

    expect(services.screenReader.announcements.at(-1)).toBe('Please fill this in.');
  });

  it('announces a value that a button changed', async () => {
    const { services } = await renderOnboardedApp(['ReminderEditor', { time: '09:00' }]);
    await pressButton(/^Change/);

    await pressButton('Later: Hour');

    expect(services.screenReader.announcements).toEqual([expect.stringContaining('10:00')]);
  });

  it('receives the label of a native switch', async () => {
    await renderOnboardedApp(['PrivacySettings']);

    expect(screen.getByLabelText('App lock')).toHaveProp('accessibilityLabel');
  });
});

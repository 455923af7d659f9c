import { screen } from '@testing-library/react-native';
import { createFakeLinkService } from '../../dev/fakes/links';
import { buildPreferences, buildProfile } from '../../domain/tests/recordBuilders';
import { advanceToTriggerStep, completePanicFlow, renderPanicFlow } from '../support/panicFlow';
import { advanceTime, pressButton, renderApp, runAction, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const WIDGET_URL = 'leeward://panic-flow?source=widget';

describe('Breathe', () => {
  it('plays one haptic for each breath phase', async () => {
    const { services } = await renderPanicFlow();

    await advanceTime(4000);
    await advanceTime(4000);

    expect(services.haptics.playedCues).toEqual(['inhale', 'hold', 'exhale']);
  });

  it('plays no tone when sound is off', async () => {
    const { services } = await renderPanicFlow({
      records: { preferences: [buildPreferences({ sound: false })] },
    });

    expect(services.tones.playedCues).toEqual([]);
  });

  it('announces each breath phase to the screen reader', async () => {
    const { services } = await renderPanicFlow();

    await advanceTime(4000);

    expect(services.screenReader.announcements).toEqual(['Breathe in', 'Hold']);
  });

  it('advances to the wave after 60 seconds', async () => {
    await renderPanicFlow();

    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Ride the wave' })).toBeOnTheScreen();
  });

  it('keeps the remaining time while paused', async () => {
    await renderPanicFlow();

    await pressButton('Pause');
    await advanceTime(20_000);

    expect(screen.getByText(/1:00 left/)).toBeOnTheScreen();
  });
});

describe('Ride the Wave', () => {
  it('counts the time for which the phone was locked', async () => {
    const { services } = await renderPanicFlow();
    await pressButton('Next');
    await advanceTime(20_000);

    await runAction(() => services.appState.setStatus('background'));
    await advanceTime(30_000);
    await runAction(() => services.appState.setStatus('active'));

    expect(screen.getByText('0:40 left')).toBeOnTheScreen();
  });

  it('asks for a rating when Next is pressed without one', async () => {
    await renderPanicFlow();
    await pressButton('Next');

    await pressButton('Next');

    expect(screen.getByText(/Give it a number/)).toBeOnTheScreen();
  });

  it('words the guidance for the focus and the coaching style', async () => {
    await renderPanicFlow({
      records: {
        profiles: [buildProfile({ focus: 'cravings' })],
        preferences: [buildPreferences({ coachingStyle: 'direct' })],
      },
    });

    await pressButton('Next');

    expect(screen.getByText('Don’t act yet. Find the urge in your body.')).toBeOnTheScreen();
  });
});

describe('trigger capture', () => {
  const records = { preferences: [buildPreferences({ triggers: ['The school run'] })] };

  it("lists the user's own triggers first", async () => {
    await renderPanicFlow({ records });

    await advanceToTriggerStep();

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('The school run');
  });

  it("hides the user's own triggers while the app is locked", async () => {
    const links = createFakeLinkService({ initialUrl: WIDGET_URL });
    await renderApp({ records, deviceValues: { isAppLockEnabled: true }, services: { links } });

    await advanceToTriggerStep();

    expect(screen.queryByText('The school run')).toBeNull();
  });

  it('shows the crisis line after a note that suggests self-harm', async () => {
    await renderPanicFlow();
    await advanceToTriggerStep();

    await typeText('In your own words (optional)', 'I want to kill myself');
    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Call Samaritans' })).toBeOnTheScreen();
  });
});

describe('physical reset', () => {
  it('advances to the second instruction when the first one ends', async () => {
    await renderPanicFlow();
    await advanceToTriggerStep();
    await pressButton('Skip');
    await pressButton(/^Cool water/);

    await advanceTime(15_000);

    expect(screen.getByRole('heading', { name: 'Cool your hands' })).toBeOnTheScreen();
  });
});

describe('Next menu', () => {
  it('leads with support services after "Worse"', async () => {
    await renderPanicFlow();

    await completePanicFlow({ outcome: 'Worse' });

    expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(/^Support services/);
  });

  it('tells a guest that the AI companion needs an account', async () => {
    await renderPanicFlow();

    await completePanicFlow();

    expect(
      screen.getByRole('button', { name: 'Talk it through, Needs a free account' }),
    ).toBeOnTheScreen();
  });

  it('starts a second session from "Another flow"', async () => {
    const { services } = await renderPanicFlow();
    await completePanicFlow();

    await pressButton(/^Another flow/);

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([
      { state: 'completed' },
      { state: 'active' },
    ]);
  });

  it('is reached on a full disk, and says that the session is unsaved', async () => {
    const { services } = await renderPanicFlow();
    services.storage.setDiskFull(true);

    await completePanicFlow();

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('saves the session as abandoned', async () => {
    const { services } = await renderPanicFlow();

    await pressButton('Close Panic Flow');

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([{ state: 'abandoned' }]);
  });

  it('ends an expired session at its last event', async () => {
    const { services } = await renderPanicFlow({ now: '2027-03-22T03:00:00Z' });
    jest.setSystemTime(new Date('2027-03-22T09:00:00Z'));

    await pressButton('Close Panic Flow');

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([
      { endedAt: '2027-03-22T03:00:00.000Z' },
    ]);
  });

  it('releases the wake lock that the flow held', async () => {
    const { services } = await renderPanicFlow();
    expect(services.display.wakeLockTags.size).toBe(1);

    await pressButton('Close Panic Flow');
    await advanceTime(1000);

    expect(services.display.wakeLockTags.size).toBe(0);
  });
});

describe('the widget link', () => {
  it('records the source on a cold start before onboarding', async () => {
    const { services } = await renderApp({
      services: { links: createFakeLinkService({ initialUrl: WIDGET_URL }) },
    });

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([{ source: 'widget' }]);
  });

  it('leads to Welcome when a flow from a cold start is closed', async () => {
    await renderApp({ services: { links: createFakeLinkService({ initialUrl: WIDGET_URL }) } });

    await pressButton('Close Panic Flow');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Set up my support' })).toBeOnTheScreen();
  });

  it('opens Breathe on a warm start', async () => {
    const { services } = await renderApp();

    await runAction(() => services.links.emitUrl(WIDGET_URL));

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });

  it('reuses the active session on a second tap', async () => {
    const { services } = await renderPanicFlow();
    await pressButton('Support services');

    await runAction(() => services.links.emitUrl(WIDGET_URL));

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([
      { state: 'active', source: 'app' },
    ]);
  });
});

import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, runAction } from '../support/renderApp';

const TRANSITION_MS = 1000;
const COUNTDOWN_MS = 3000;

const renderWhy = () => renderApp({ route: ['Why'] });
const getPlaybackPercent = () => screen.getByLabelText('Playback position').props['aria-valuenow'];

async function listFileDurations({ videoFiles }) {
  const localUris = await videoFiles.listLocalUris(null);
  return localUris.map((localUri) => localUri.match(/(\d+s)\.mp4$/)[1]);
}

async function startRecording(durationSec) {
  await pressButton(/^Record (my Why|a new one)/);
  await pressButton('Start recording');
  await advanceTime(COUNTDOWN_MS);
  await advanceTime(durationSec * 1000);
}

async function recordDraft(durationSec) {
  await startRecording(durationSec);
  await pressButton('Stop recording');
}

async function renderSavedWhy() {
  const app = await renderWhy();
  await recordDraft(20);
  await pressButton('Save my Why');
  await advanceTime(TRANSITION_MS);
  return app;
}

describe('recording a Why', () => {
  it('shows the duration of the saved video', async () => {
    await renderSavedWhy();

    expect(screen.getByRole('heading', { name: /^20 seconds/ })).toBeOnTheScreen();
  });

  it('stops by itself after 60 seconds', async () => {
    const { services } = await renderWhy();

    await startRecording(65);

    expect(await listFileDurations(services)).toEqual(['60s']);
  });

  it('shows the second prompt after 20 seconds', async () => {
    await renderWhy();

    await startRecording(20);

    expect(screen.getByText('Idea 2 of 3')).toBeOnTheScreen();
  });

  it('does not start after the countdown is cancelled', async () => {
    await renderApp({ route: ['WhyRecorder'] });

    await pressButton('Start recording');
    await pressButton('Cancel');
    await advanceTime(COUNTDOWN_MS);

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  it('removes the draft on Record again', async () => {
    const { services } = await renderWhy();
    await recordDraft(5);

    await pressButton('Record again');

    expect(await listFileDurations(services)).toEqual([]);
  });

  it('leaves no file when the user goes back during the recording', async () => {
    const { services } = await renderWhy();
    await startRecording(5);

    await pressButton('Back');
    await advanceTime(TRANSITION_MS);

    expect(await listFileDurations(services)).toEqual([]);
  });

  it('releases the camera when Panic Flow opens', async () => {
    const { services } = await renderWhy();
    await startRecording(5);

    await pressButton('Start Panic Flow');

    expect(services.camera.isPreviewMounted()).toBe(false);
  });

  it('offers the partial video after the app leaves the foreground', async () => {
    const { services } = await renderWhy();
    await startRecording(5);

    await runAction(() => services.appState.setStatus('background'));

    expect(screen.getByText(/^Recording stopped early/)).toBeOnTheScreen();
  });
});

describe('a recorder failure', () => {
  it('links to the system settings when permission is denied', async () => {
    const { services } = await renderWhy();
    services.camera.setPermitted(false);

    await pressButton('Record my Why');
    await pressButton('Open settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('clears once permission is granted in the system settings', async () => {
    const { services } = await renderWhy();
    services.camera.setPermitted(false);
    await pressButton('Record my Why');
    await runAction(() => services.appState.setStatus('background'));

    services.camera.setPermitted(true);
    await runAction(() => services.appState.setStatus('active'));

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  it.each([
    ['Your phone is nearly full', ({ videoFiles }) => videoFiles.setAvailableBytes(149_999_999)],
    ['The camera didn’t start', ({ camera }) => camera.setAvailable(false)],
  ])('shows "%s" before a recording starts', async (title, injectFault) => {
    const { services } = await renderWhy();
    injectFault(services);

    await pressButton('Record my Why');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it.each([
    ['Recording was interrupted', 500_000_000],
    ['Your phone is nearly full', 0],
  ])('shows "%s" when the camera rejects with %d bytes free', async (title, byteCount) => {
    const { services } = await renderWhy();
    await startRecording(5);
    services.videoFiles.setAvailableBytes(byteCount);

    await runAction(services.camera.failRecording);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('replacing a Why', () => {
  it('removes the old file once the new one is saved', async () => {
    const { services } = await renderSavedWhy();
    await recordDraft(5);

    await pressButton('Replace my Why');
    await advanceTime(TRANSITION_MS);

    expect(await listFileDurations(services)).toEqual(['5s']);
  });

  it('keeps the old file when the new one is discarded', async () => {
    const { services } = await renderSavedWhy();
    await recordDraft(5);

    await pressButton('Back');
    await pressButton('Discard');
    await advanceTime(TRANSITION_MS);

    expect(await listFileDurations(services)).toEqual(['20s']);
  });

  it('keeps the old file when the save fails', async () => {
    const { services } = await renderSavedWhy();
    await recordDraft(5);
    services.storage.setDiskFull(true);

    await pressButton('Replace my Why');
    await pressButton('Record again');

    expect(await listFileDurations(services)).toEqual(['20s']);
  });
});

describe('a saved Why', () => {
  it('starts playing when the player opens', async () => {
    await renderSavedWhy();

    await pressButton('Play my Why');
    await advanceTime(5000);

    expect(getPlaybackPercent()).toBe(25);
  });

  it('stays paused after the app returns from the background', async () => {
    const { services } = await renderSavedWhy();
    await pressButton('Play my Why');
    await advanceTime(5000);

    await runAction(() => services.appState.setStatus('background'));
    await runAction(() => services.appState.setStatus('active'));
    await advanceTime(5000);

    expect(getPlaybackPercent()).toBe(25);
  });

  it('plays again from the start after it has ended', async () => {
    await renderSavedWhy();
    await pressButton('Play my Why');
    await advanceTime(20_000);

    await pressButton('Play');
    await advanceTime(2000);

    expect(getPlaybackPercent()).toBe(10);
  });

  it('says that its file is missing', async () => {
    const { services } = await renderSavedWhy();
    await services.videoFiles.removeAccountFiles(null);

    await pressButton('Play my Why');

    expect(screen.getByRole('heading', { name: 'We can’t find your video' })).toBeOnTheScreen();
  });

  it('has its file removed on deletion', async () => {
    const { services } = await renderSavedWhy();

    await pressButton('Delete my Why');
    await pressButton('Delete');

    expect(await listFileDurations(services)).toEqual([]);
  });
});

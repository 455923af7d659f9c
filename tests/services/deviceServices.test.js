import NetInfo from '@react-native-community/netinfo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { createAppStateService } from '../../services/appState';
import { createDisplayService } from '../../services/display';
import { createHapticsService } from '../../services/haptics';
import { createLinkService } from '../../services/links';
import { createLocaleService } from '../../services/locale';
import { createNetworkService } from '../../services/network';
import { createScreenReaderService } from '../../services/screenReader';
import { createToneService } from '../../services/tones';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');

beforeEach(() => jest.clearAllMocks());

describe('appState', () => {
  it('removes its native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    AppState.addEventListener.mockReturnValueOnce(subscription);
    const unsubscribe = createAppStateService().subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('display', () => {
  it.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ])('applies the scheme "%s" as "%s"', (scheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createDisplayService().setColorScheme(scheme);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  it('resolves to false when the wake lock is refused', async () => {
    activateKeepAwakeAsync.mockRejectedValueOnce(new Error('missing activity'));

    await expect(createDisplayService().acquireWakeLock('tag')).resolves.toBe(false);
  });
});

describe('haptics', () => {
  it('plays the exhale as a heavy impact', async () => {
    await createHapticsService().playHaptic('exhale');

    expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
  });

  it('resolves to false on a phone without a motor', async () => {
    Haptics.impactAsync.mockRejectedValueOnce(new Error('no vibrator'));

    await expect(createHapticsService().playHaptic('hold')).resolves.toBe(false);
  });
});

describe('links', () => {
  it('clears the launch URL once it has been read', () => {
    createLinkService().getInitialUrl();

    expect(Linking.clearInitialURL).toHaveBeenCalledTimes(1);
  });

  it('passes a later URL to its listener', () => {
    const listener = jest.fn();
    createLinkService().subscribe(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'leeward://panic-flow' });

    expect(listener).toHaveBeenCalledWith('leeward://panic-flow');
  });

  it('resolves to false when the system does not open a URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(createLinkService().openUrl('tel:999')).resolves.toBe(false);
  });
});

describe('locale', () => {
  it('combines the first locale with the first calendar', () => {
    expect(createLocaleService().getLocale()).toMatchObject({
      languageTag: 'en-US',
      regionCode: 'US',
      uses24hourClock: true,
      firstWeekday: 1,
    });
  });

  it('reads a setting that changed while the app was in the background', () => {
    const locale = createLocaleService();
    locale.getLocale();
    jest.spyOn(Localization, 'getLocales').mockReturnValueOnce([{ languageTag: 'de-DE' }]);
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    handleAppStateChange('active');

    expect(locale.getLocale().languageTag).toBe('de-DE');
  });
});

describe('network', () => {
  it.each([
    [false, true],
    [true, false],
    [null, false],
  ])('maps isConnected %s to isOffline %s', (isConnected, expected) => {
    const network = createNetworkService();
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected });

    expect(network.isOffline()).toBe(expected);
  });

  it('turns off the reachability request', () => {
    createNetworkService();
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
  });
});

describe('screenReader', () => {
  it('queues an announcement behind the current speech', () => {
    createScreenReaderService().announceText('Hold');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Hold', {
      queue: true,
    });
  });

  it('ignores an element that has unmounted', () => {
    createScreenReaderService().focusElement(null);

    expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  });
});

describe('tones', () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);

  it('plays beside other audio, and obeys the silent switch', async () => {
    await createToneService().playTone('inhale');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: false,
    });
  });

  it('replays a cue on its existing player', async () => {
    const tones = createToneService();

    await tones.playTone('inhale');
    await tones.playTone('inhale');

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.play).toHaveBeenCalledTimes(2);
  });
});

// These stand-ins record what the app asked the device to do, for a test to read.

export function createFakeDisplayService() {
  const wakeLockTags = new Set();
  const calls = [];
  return {
    wakeLockTags,
    calls,
    hideSplashScreen: () => calls.push(['hideSplashScreen']),
    setColorScheme: (scheme) => calls.push(['setColorScheme', scheme]),
    acquireWakeLock: (tag) => wakeLockTags.add(tag),
    releaseWakeLock: (tag) => wakeLockTags.delete(tag),
  };
}

export function createFakeHapticsService() {
  const playedCues = [];
  return { playedCues, playHaptic: (cue) => playedCues.push(cue) };
}

export function createFakeToneService() {
  const playedCues = [];
  return { playedCues, playTone: (cue) => playedCues.push(cue) };
}

export function createFakeScreenReaderService() {
  const announcements = [];
  return { announcements, announceText: (text) => announcements.push(text), focusElement() {} };
}

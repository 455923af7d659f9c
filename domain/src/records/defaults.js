import { BREATHING_PACES } from '../options.js';
import { SINGLETON_ID } from './collections.js';

export const DEFAULT_PROFILE = {
  id: SINGLETON_ID,
  role: 'member',
  focus: 'both',
  behaviours: [],
  displayName: null,
  disclaimerAcceptedAt: null,
  onboardingCompletedAt: null,
};

export const DEFAULT_PREFERENCES = {
  id: SINGLETON_ID,
  triggers: [],
  warningSigns: [],
  goals: [],
  coachingStyle: 'gentle',
  responseDepth: 'standard',
  voiceId: 'warm',
  background: 'shore',
  colorScheme: 'system',
  aiConsent: false,
  aiConsentChangedAt: null,
  aiDataSharing: false,
  aiDataSharingChangedAt: null,
  sound: true,
  haptics: true,
  quietStart: null,
  quietEnd: null,
  breathingPace: BREATHING_PACES.standard,
  breathingDurationSec: 60,
  isStreakVisible: true,
  regionCode: null,
};

/** The personal record collections. Each one is stored on the phone and synced to the server. */
export const COLLECTIONS = [
  'profiles',
  'preferences',
  'flowSessions',
  'watchFeedback',
  'dailySignals',
  'quitPlans',
  'lapses',
  'milestones',
  'achievements',
  'savedQuotes',
  'reminders',
  'helplines',
  'safetyPlans',
  'bookmarks',
  'urgePlans',
  'thoughtRecords',
  'urgeProjections',
  'breathingPatterns',
];

/** The id of the only record in `profiles`, `preferences` and `safetyPlans`. */
export const SINGLETON_ID = 'current';

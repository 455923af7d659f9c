export const journeyRoutes = [
  {
    name: 'Achievements',
    getComponent: () => require('./achievements/AchievementsScreen').AchievementsScreen,
  },
  { name: 'Guidance', getComponent: () => require('./guidance/GuidanceScreen').GuidanceScreen },
  {
    name: 'LapseEditor',
    getComponent: () => require('./lapses/LapseEditorScreen').LapseEditorScreen,
  },
  {
    name: 'LapseHistory',
    getComponent: () => require('./lapses/LapseHistoryScreen').LapseHistoryScreen,
  },
  {
    name: 'LapseResponse',
    getComponent: () => require('./lapses/LapseResponseScreen').LapseResponseScreen,
  },
  {
    name: 'SavedQuotes',
    getComponent: () => require('./quotes/SavedQuotesScreen').SavedQuotesScreen,
  },
];

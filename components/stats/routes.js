export const statsRoutes = [
  { name: 'Stats', getComponent: () => require('./StatsScreen').StatsScreen },
  { name: 'History', getComponent: () => require('./history/HistoryScreen').HistoryScreen },
  {
    name: 'HistoryEntry',
    getComponent: () => require('./history/HistoryEntryScreen').HistoryEntryScreen,
  },
];

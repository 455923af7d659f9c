export const dailySignalRoutes = [
  { name: 'DailySignal', getComponent: () => require('./DailySignalScreen').DailySignalScreen },
];

export const whyVideoRoutes = [
  { name: 'Why', getComponent: () => require('./WhyScreen').WhyScreen },
  { name: 'WhyRecorder', getComponent: () => require('./WhyRecorderScreen').WhyRecorderScreen },
  {
    name: 'WhyPlayer',
    getComponent: () => require('./WhyPlayerScreen').WhyPlayerScreen,
    options: { animation: 'fade' },
  },
];

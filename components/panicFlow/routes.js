export const panicFlowRoutes = [
  {
    name: 'PanicFlow',
    isPublic: true,
    // A constant id makes a second widget tap return to the open flow.
    getId: () => 'PanicFlow',
    getComponent: () => require('./PanicFlowScreen').PanicFlowScreen,
    options: { presentation: 'modal', animation: 'fade', gestureEnabled: false },
  },
];

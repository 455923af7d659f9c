export const onboardingRoutes = [
  { name: 'Welcome', isPublic: true, getComponent: () => require('./WelcomeScreen').WelcomeScreen },
];

export const onboardingRoutes = [
  { name: 'Welcome', isPublic: true, getComponent: () => require('./WelcomeScreen').WelcomeScreen },
  {
    name: 'Onboarding',
    getComponent: () => require('./OnboardingScreen').OnboardingScreen,
    // A swipe would leave onboarding, where Back returns to the previous step.
    options: { gestureEnabled: false },
  },
];

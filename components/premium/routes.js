export const premiumRoutes = [
  { name: 'Paywall', getComponent: () => require('./PaywallScreen').PaywallScreen },
  { name: 'Subscription', getComponent: () => require('./SubscriptionScreen').SubscriptionScreen },
];

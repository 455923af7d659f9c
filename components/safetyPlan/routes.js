export const safetyPlanRoutes = [
  { name: 'SafetyPlan', getComponent: () => require('./SafetyPlanScreen').SafetyPlanScreen },
];

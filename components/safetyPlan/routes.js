export const safetyPlanRoutes = [];

export const premiumRoutes = [];

export const dailySignalRoutes = [];

export const circlesRoutes = [];

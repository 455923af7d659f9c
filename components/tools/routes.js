export const toolsRoutes = [];

export const widgetsRoutes = [];

export const whyVideoRoutes = [];

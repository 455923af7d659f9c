export async function registerCircleRoutes() {}

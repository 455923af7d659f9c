export async function registerAuthRoutes() {}

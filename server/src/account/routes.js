export async function registerAccountRoutes() {}

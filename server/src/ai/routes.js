export async function registerAiRoutes() {}

export async function registerSyncRoutes() {}

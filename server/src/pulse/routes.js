export async function registerPulseRoutes() {}

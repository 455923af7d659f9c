export async function registerBillingRoutes() {}

/** Resolves to `{ environment?, serviceOverrides?, close? }` for the dev and preview servers. */
export async function startCircleStandIn() {
  return {};
}

/** Runs with `(services, { free, premium, supporter })` on a new dev database. */
export async function seedCircleData() {}

/** A Fastify plugin with routes under /dev, through which Playwright arranges server state. */
export async function registerCircleTestRoutes() {}

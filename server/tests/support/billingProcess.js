// The entry point of a server process that uses the stand-in stores at STORE_URL, at the time NOW.
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { buildApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createServices } from '../../src/services.js';
import { createLoopbackVerifiers } from './loopbackVerifiers.js';

const config = parseConfig(process.env);
const app = buildApp({
  ...createServices(config),
  clock: createFakeClock(process.env.NOW),
  receiptVerifiers: createLoopbackVerifiers(config, { storeUrl: process.env.STORE_URL }),
});
await app.listen({ host: config.HOST, port: config.PORT });

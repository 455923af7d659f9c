import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import closeWithGrace from 'close-with-grace';
import { createDevDatabase } from './database.js';
import { DEV_API_PORT, METRO_PORT } from './ports.js';
import { TEST_LOGINS } from './seed.js';
import { startDevServer } from './server.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// With these, Expo needs no internet connection.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function printDatabaseHelp(error) {
  console.warn(`
PostgreSQL is not available: ${error.message || error.code}
Start it, and set DATABASE_URL to a role that can create databases:

  DATABASE_URL=postgres://user:password@localhost:5432/leeward_dev npm run dev

The app starts without its server. A guest can use everything but sign-in, AI, Circles and Premium.`);
}

function printTestLogins() {
  console.log(`\nAPI: http://localhost:${DEV_API_PORT}/openapi.json`);
  console.log('Test logins (each emailed code is printed here):');
  for (const [name, email] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${name.padEnd(10)} ${email}`);
  }
}

async function startServerIfPossible() {
  try {
    await createDevDatabase();
  } catch (error) {
    printDatabaseHelp(error);
    return null;
  }
  const server = await startDevServer();
  printTestLogins();
  return server;
}

const server = await startServerIfPossible();
console.log(`\nPreview: http://localhost:${METRO_PORT}\n`);

const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--port', METRO_PORT, import.meta.dirname],
  {
    env: { ...EXPO_ENVIRONMENT, ...process.env },
    stdio: 'inherit',
  },
);

const { close } = closeWithGrace(async ({ err: error }) => {
  if (error) console.error(error);
  expo.off('exit', close).kill();
  await server?.stopServer();
});
expo.on('exit', close);

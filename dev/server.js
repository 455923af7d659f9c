import cors from '@fastify/cors';
import { computePulse } from '@leeward/server/pulse/service';
import { DEV_DATABASE_URL } from './database.js';
import { DEV_API_PORT, METRO_PORT } from './ports.js';
import { seedDatabase } from './seed.js';
import { startServerWithStandIns } from './standInServer.js';

// Metro serves the browser preview from another port than the API.
const CORS_OPTIONS = {
  origin: new RegExp(`:${METRO_PORT}$`),
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
};

function printMail({ to, subject, text }) {
  const [firstLine] = text.split('\n');
  console.log(`\nEmail to ${to} (${subject}): ${firstLine}\n`);
}

/** Starts the API on the dev database, which it seeds if it has no users. */
export async function startDevServer() {
  const server = await startServerWithStandIns({
    environment: {
      DATABASE_URL: DEV_DATABASE_URL,
      // A phone's development build connects over the local network.
      HOST: '0.0.0.0',
      PORT: DEV_API_PORT,
      PUBLIC_URL: `http://localhost:${DEV_API_PORT}`,
      LOG_LEVEL: 'warn',
    },
    onMail: printMail,
    extendApp: (app) => app.register(cors, CORS_OPTIONS),
  });

  const { rowCount } = await server.services.database.query('SELECT FROM users LIMIT 1');
  if (rowCount === 0) await seedDatabase(server.services);
  await computePulse(server.services);
  return server;
}

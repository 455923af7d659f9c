import { setTimeout as waitForMs } from 'node:timers/promises';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createApiClient } from '../../../services/apiClient.js';
import { createTestServer } from './testServer.js';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Like `createTestServer`, at the present time, so that a server process accepts its sessions. */
export function createPresentTimeServer() {
  const clock = createFakeClock(new Date().toISOString());
  return createTestServer({ serviceOverrides: { clock } });
}

/** Polls `checkCondition`, and resolves to its first truthy result. */
export async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  for (;;) {
    const result = await checkCondition();
    if (result) return result;
    await waitForMs(POLL_INTERVAL_MS, null, { signal });
  }
}

/** Sends a request with the app's own client. Resolves to the response body, or to the error. */
export function sendAppRequest({ url }, request) {
  return createApiClient({ baseUrl: url })
    .sendRequest({ timeoutMs: WAIT_TIMEOUT_MS, ...request })
    .catch((error) => error);
}

export function pushChanges(instance, { token }, changes) {
  const body = { cursor: 0, changes };
  return sendAppRequest(instance, { method: 'POST', path: '/v1/sync', token, body });
}

/**
 * Calls `injectFault` while the statement of `startStatement` waits for a lock on `tableName`. Resolves
 * to the result of `startStatement`. The default `lockMode` lets reads pass.
 */
export async function interruptStatement(
  { services },
  { tableName, lockMode = 'SHARE', startStatement, injectFault },
) {
  const client = await services.database.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${tableName} IN ${lockMode} MODE`);
    const result = startStatement();
    await waitUntil(async () => {
      const { rowCount } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    });
    await injectFault();
    return await result;
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

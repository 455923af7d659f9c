import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, describe, it } from 'node:test';
import { joinCircleClient } from '../../dev/circleClient.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { buildFlowSession, buildPreferences } from '../../domain/tests/recordBuilders.js';
import { findUser } from '../src/account/repository.js';
import { createDatabase, runInTransaction } from '../src/database.js';
import { buildChange, syncChanges } from './support/account.js';
import { createTestCircle, fetchTexts } from './support/circles.js';
import {
  createPresentTimeServer,
  interruptStatement,
  pushChanges,
  sendAppRequest,
  waitUntil,
} from './support/faults.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { createTestUser } from './support/testServer.js';

const server = await createPresentTimeServer();
const { config, database, logger } = server.services;
const proxy = await startTcpProxy(config.DATABASE_URL);
const instance = await startServerProcess({ databaseUrl: proxy.url });

/** Resolves to a client whose socket closes once `instance` listens to the database again. */
async function joinObserver() {
  return joinCircleClient(instance.url, (await createTestUser(server)).token);
}

function enqueueJob(jobName) {
  return database.query('SELECT graphile_worker.add_job($1)', [jobName]);
}

describe('a server process that loses PostgreSQL', { timeout: 300_000 }, () => {
  let observer;

  async function startOutage() {
    observer = await joinObserver();
    proxy.dropConnections();
  }

  async function endOutage() {
    proxy.forwardConnections();
    await observer.waitForClose();
  }

  afterEach(endOutage);
  after(async () => {
    await instance.killProcess();
    proxy.close();
  });

  it('stays live', async () => {
    await startOutage();

    assert.deepEqual(await sendAppRequest(instance, { path: '/health' }), { status: 'ok' });
  });

  it('reports that it is not ready', async () => {
    await startOutage();

    assert.equal((await sendAppRequest(instance, { path: '/ready' })).code, 'not_ready');
  });

  it('returns server_error, which does not sign the phone out', async () => {
    const user = await createTestUser(server);
    await startOutage();

    assert.equal((await pushChanges(instance, user, [])).code, 'server_error');
  });

  it('stores each record once when an interrupted push is repeated', async () => {
    const user = await createTestUser(server);
    const changes = [
      buildChange('flowSessions', buildFlowSession()),
      buildChange('preferences', buildPreferences()),
    ];
    await interruptStatement(server, {
      tableName: 'preferences',
      startStatement: () => pushChanges(instance, user, changes),
      injectFault: startOutage,
    });
    await endOutage();

    await pushChanges(instance, user, changes);

    assert.deepEqual((await syncChanges(user)).changes, changes);
  });

  it('stores an interrupted chat message once when it is resent', async () => {
    const { circle, owner, member } = await createTestCircle(server);
    const frame = { type: 'message', id: randomUUID(), circleId: circle.id, text: 'Hello' };
    const client = await joinCircleClient(instance.url, owner.token);
    await interruptStatement(server, {
      tableName: 'circle_messages',
      startStatement: () => client.socket.send(JSON.stringify(frame)),
      injectFault: startOutage,
    });
    await endOutage();

    await (await joinCircleClient(instance.url, owner.token)).sendFrame(frame);

    assert.deepEqual(await fetchTexts(member, circle), ['Hello']);
  });

  it('fails an export that it has begun to send', async () => {
    const { token } = await createTestUser(server);

    const error = await interruptStatement(server, {
      tableName: 'saved_quotes',
      lockMode: 'ACCESS EXCLUSIVE',
      startStatement: () => sendAppRequest(instance, { path: '/v1/account/export', token }),
      injectFault: startOutage,
    });

    assert.equal(error.code, 'network_error');
  });

  it('runs jobs again after an outage that interrupted one', async () => {
    const user = await createTestUser(server);
    const workerStop = instance.waitForLog(/job worker is not running/);
    await interruptStatement(server, {
      tableName: 'pulse_stats',
      startStatement: () => enqueueJob('compute_pulse'),
      injectFault: startOutage,
    });
    await workerStop;
    await endOutage();
    await user.sendRequest('DELETE', '/v1/account');

    await enqueueJob('wipe_deleted_accounts');

    await assert.doesNotReject(waitUntil(async () => (await findUser(database, user.id)) === null));
  });
});

describe('a database connection that stops answering', { timeout: 60_000 }, () => {
  for (const [description, runQuery] of [
    ['a query', (pool) => pool.query('SELECT 1')],
    ['a transaction', (pool) => runInTransaction(pool, (client) => client.query('SELECT 1'))],
  ]) {
    it(`leaves the pool once ${description} has timed out`, async (context) => {
      const { url, stallConnections, close } = await startTcpProxy(config.DATABASE_URL);
      context.after(close);
      const pool = createDatabase({ databaseUrl: url, poolSize: 1, logger, queryTimeoutMs: 50 });
      (await pool.connect()).release();
      stallConnections();

      await assert.rejects(runQuery(pool), /timeout/);

      assert.equal(pool.totalCount, 0);
    });
  }
});

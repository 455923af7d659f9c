import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildFlowSession } from '../../domain/tests/recordBuilders.js';
import { buildChange, syncChanges } from './support/account.js';
import { createTestServer, createTestUser } from './support/testServer.js';

const server = await createTestServer();

function buildFlowChanges(count) {
  return Array.from({ length: count }, () => buildChange('flowSessions', buildFlowSession()));
}

function invalidateLostCursors() {
  return server.services.database.query('SELECT invalidate_lost_sync_cursors()');
}

/** Resolves to a user whose backup holds two records, so that any cursor above 2 is lost. */
async function createRestoredUser() {
  const user = await createTestUser(server);
  await syncChanges(user, buildFlowChanges(2));
  await invalidateLostCursors();
  return user;
}

describe('sync after a restore from a backup', () => {
  it('refuses a lost cursor after another phone has pushed past it', async () => {
    const user = await createRestoredUser();
    await syncChanges(user, buildFlowChanges(5), 2);

    assert.equal((await syncChanges(user, [], 3)).code, 'cursor_invalid');
  });

  it('still refuses a lost cursor after a second restore', async () => {
    const user = await createRestoredUser();
    await invalidateLostCursors();

    assert.equal((await syncChanges(user, [], 3)).code, 'cursor_invalid');
  });

  it('returns only the later changes for a cursor that the backup holds', async () => {
    const user = await createRestoredUser();
    const laterChanges = buildFlowChanges(1);
    await syncChanges(user, laterChanges);

    assert.deepEqual((await syncChanges(user, [], 2)).changes, laterChanges);
  });

  it('accepts a cursor that it issued since', async () => {
    const user = await createRestoredUser();
    const { cursor } = await syncChanges(user, buildFlowChanges(1));
    const laterChanges = buildFlowChanges(1);
    await syncChanges(user, laterChanges, cursor);

    assert.deepEqual((await syncChanges(user, [], cursor)).changes, laterChanges);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { COLLECTIONS } from '@leeward/domain/records/collections';
import {
  buildDailySignal,
  buildFlowSession,
  buildPreferences,
} from '../../domain/tests/recordBuilders.js';
import { buildChange, findTablesContaining, syncChanges } from './support/account.js';
import { buildEveryRecord } from './support/everyRecord.js';
import { createTestServer, createTestUser } from './support/testServer.js';

const EARLIER = '2027-03-22T09:00:00.000Z';
const LATER = '2027-03-22T11:00:00.000Z';

const server = await createTestServer();

function buildFlowChange(overrides) {
  return buildChange('flowSessions', buildFlowSession(overrides));
}

function buildTombstone(change, updatedAt = LATER) {
  return { ...change, record: null, updatedAt };
}

async function pullChanges(user, cursor) {
  return (await syncChanges(user, [], cursor)).changes;
}

describe('a push', () => {
  for (const collection of COLLECTIONS) {
    it(`stores a record of ${collection} without changing it`, async () => {
      const user = await createTestUser(server);
      const change = buildChange(collection, buildEveryRecord()[collection][0]);

      await syncChanges(user, [change]);

      assert.deepEqual(await pullChanges(user), [change]);
    });
  }

  it('stores a repeated change once', async () => {
    const user = await createTestUser(server);
    const change = buildFlowChange();

    await syncChanges(user, [change, change]);
    await syncChanges(user, [change]);

    assert.deepEqual(await pullChanges(user), [change]);
  });

  it('is not echoed to a phone that is up to date', async () => {
    const user = await createTestUser(server);

    const { changes, cursor } = await syncChanges(user, [buildFlowChange()]);

    assert.deepEqual([...changes, ...(await pullChanges(user, cursor))], []);
  });

  it('cannot change the record of the same id of another user', async () => {
    const [owner, otherUser] = [await createTestUser(server), await createTestUser(server)];
    const change = buildFlowChange();
    await syncChanges(owner, [change]);

    await syncChanges(otherUser, [buildTombstone(change)]);

    assert.deepEqual(await pullChanges(owner), [change]);
  });
});

describe('a pull', () => {
  it('returns no record of another user', async () => {
    await createTestUser(server, { records: buildEveryRecord() });

    assert.deepEqual(await pullChanges(await createTestUser(server)), []);
  });

  it('returns a long history in pages', async () => {
    const flowSessions = Array.from({ length: 1001 }, () => buildFlowSession());
    const user = await createTestUser(server, { records: { flowSessions } });

    const firstPage = await syncChanges(user);
    const lastPage = await syncChanges(user, [], firstPage.cursor);

    assert.deepEqual([firstPage.changes.length, firstPage.hasMore], [1000, true]);
    assert.deepEqual([lastPage.changes.length, lastPage.hasMore], [1, false]);
  });

  it('misses no change that commits while it follows the cursor', async () => {
    const user = await createTestUser(server);
    const pushes = [];
    const pulledIds = new Set();
    let cursor = 0;
    async function followCursor() {
      const page = await syncChanges(user, [], cursor);
      cursor = page.cursor;
      for (const { id } of page.changes) pulledIds.add(id);
    }

    for (let index = 0; index < 20; index += 1) {
      pushes.push(...[1, 2, 3].map(() => syncChanges(user, [buildFlowChange()])));
      await followCursor();
    }
    await Promise.all(pushes);
    await followCursor();

    assert.equal(pulledIds.size, 60);
  });

  it('returns cursor_invalid for a cursor that the server never issued', async () => {
    const user = await createTestUser(server);

    assert.equal((await syncChanges(user, [], 7)).code, 'cursor_invalid');
  });
});

describe('a conflict', () => {
  const earlierEdit = buildChange('dailySignals', buildDailySignal({ craving: 8 }), EARLIER);
  const laterEdit = buildChange('dailySignals', buildDailySignal({ craving: 2 }), LATER);

  for (const [order, edits] of [
    ['first', [laterEdit, earlierEdit]],
    ['last', [earlierEdit, laterEdit]],
  ]) {
    it(`keeps the later check-in when it arrives ${order}`, async () => {
      const user = await createTestUser(server);

      for (const edit of edits) await syncChanges(user, [edit]);

      assert.deepEqual(await pullChanges(user), [laterEdit]);
    });
  }

  it('returns the winning version even if the cursor has passed it', async () => {
    const user = await createTestUser(server);
    const { cursor } = await syncChanges(user, [laterEdit]);

    const { changes } = await syncChanges(user, [earlierEdit], cursor);

    assert.deepEqual(changes, [laterEdit]);
  });

  it('does not restore a deleted record from an earlier edit', async () => {
    const user = await createTestUser(server);
    await syncChanges(user, [buildTombstone(earlierEdit)]);

    await syncChanges(user, [earlierEdit]);

    assert.deepEqual(await pullChanges(user), [buildTombstone(earlierEdit)]);
  });

  it('does not turn AI consent back on through a later edit of another preference', async () => {
    const withdrawal = buildPreferences({ aiConsent: false, aiConsentChangedAt: LATER });
    const user = await createTestUser(server, { records: { preferences: [withdrawal] } });
    const staleEdit = buildPreferences({
      aiConsent: true,
      aiConsentChangedAt: EARLIER,
      sound: false,
    });

    const { changes } = await syncChanges(user, [buildChange('preferences', staleEdit)], 1);

    assert.deepEqual(changes[0].record, { ...withdrawal, sound: false });
  });
});

describe('a tombstone', () => {
  it('removes the content of the record from the database', async () => {
    const user = await createTestUser(server);
    const change = buildFlowChange({ note: 'a private note' });
    await syncChanges(user, [change]);

    await syncChanges(user, [buildTombstone(change)]);

    assert.deepEqual(await findTablesContaining(server, 'a private note'), []);
  });
});

describe('an invalid change', () => {
  for (const [field, invalidChange] of [
    ['record.craving', buildChange('dailySignals', buildDailySignal({ craving: null }))],
    ['record.note', buildFlowChange({ note: 'a'.repeat(1001) })],
    ['record.triggers.0', buildFlowChange({ triggers: ['a\u0000'] })],
    ['record.id', { ...buildFlowChange(), id: 'another-id' }],
    ['record', buildFlowChange({ startedAt: '0000-01-01T00:00:00.000Z' })],
    ['updatedAt', { ...buildFlowChange(), updatedAt: 'yesterday' }],
    ['collection', { ...buildFlowChange(), collection: 'users' }],
  ]) {
    it(`is rejected by its ${field} and blocks no other`, async () => {
      const user = await createTestUser(server);
      const validChange = buildFlowChange();

      const { rejections } = await syncChanges(user, [invalidChange, validChange]);

      assert.deepEqual(
        rejections.map(({ message }) => message.split(':')[0]),
        [field],
      );
      assert.deepEqual(await pullChanges(user), [validChange]);
    });
  }
});

describe('an invalid request', () => {
  for (const [field, body] of [
    ['cursor', { cursor: -1, changes: [] }],
    ['changes', { cursor: 0, changes: Array.from({ length: 201 }, () => buildFlowChange()) }],
    ['changes.0', { cursor: 0, changes: [null] }],
  ]) {
    it(`names ${field}`, async () => {
      const user = await createTestUser(server);

      const response = await user.sendRequest('POST', '/v1/sync', body);

      assert.equal(response.statusCode, 400);
      assert.equal(response.json().message.split(':')[0], `body.${field}`);
    });
  }
});

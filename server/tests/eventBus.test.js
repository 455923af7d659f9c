import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LISTENER_RECONNECTED_TOPIC } from '../src/eventBus.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
const localBus = server.services.eventBus;
const remoteBus = (await server.addInstance()).services.eventBus;

function waitForEvent(eventBus, topic) {
  return new Promise((resolve) => eventBus.subscribe(topic, resolve));
}

describe('eventBus', { timeout: 60_000 }, () => {
  it('delivers an event to another instance', async () => {
    const event = waitForEvent(remoteBus, 'remote');

    await localBus.publish('remote', { id: 1 });

    assert.deepEqual(await event, { id: 1 });
  });

  it('delivers an event once to the instance that published it', async () => {
    const events = [];
    localBus.subscribe('local', (event) => events.push(event));

    await localBus.publish('local', { id: 1 });
    // Notifications arrive in order, so any echo would precede this one.
    await Promise.all([waitForEvent(localBus, 'barrier'), remoteBus.publish('barrier')]);

    assert.deepEqual(events, [{ id: 1 }]);
  });

  it('delivers again after it announces a reconnection', async () => {
    const reconnection = waitForEvent(remoteBus, LISTENER_RECONNECTED_TOPIC);
    const event = waitForEvent(remoteBus, 'later');
    await server.services.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE application_name = 'leeward_events' AND datname = current_database()`,
    );
    await reconnection;

    await localBus.publish('later', { id: 2 });

    assert.deepEqual(await event, { id: 2 });
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { joinCircleClient } from '../../dev/circleClient.js';
import { seedMembers } from '../../dev/seedCircles.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { buildDailySignal, buildFlowSession } from '../../domain/tests/recordBuilders.js';
import { buildChange, syncChanges } from './support/account.js';
import { createTestCircle, fetchTexts, listReceivedTexts, waitForText } from './support/circles.js';
import {
  createPresentTimeServer,
  interruptStatement,
  pushChanges,
  waitUntil,
} from './support/faults.js';
import { createTestUser } from './support/testServer.js';

const server = await createPresentTimeServer();
const databaseUrl = server.services.config.DATABASE_URL;
let instance = await startServerProcess({ databaseUrl });

async function killAndRestartProcess() {
  await instance.killProcess();
  instance = await startServerProcess({ databaseUrl });
}

// The app also tries again, but after a random delay that spreads the load.
function joinWithRetries({ token }) {
  return waitUntil(() => joinCircleClient(instance.url, token).catch(() => null));
}

describe('a server process that restarts after SIGKILL', { timeout: 600_000 }, () => {
  after(() => instance.killProcess());

  it('holds each acknowledged or repeated record once', async () => {
    const user = await createTestUser(server);
    const acknowledgedChange = buildChange('flowSessions', buildFlowSession());
    const interruptedChanges = [
      buildChange('flowSessions', buildFlowSession()),
      buildChange('dailySignals', buildDailySignal()),
    ];
    await pushChanges(instance, user, [acknowledgedChange]);
    await interruptStatement(server, {
      tableName: 'daily_signals',
      startStatement: () => pushChanges(instance, user, interruptedChanges),
      injectFault: killAndRestartProcess,
    });

    await pushChanges(instance, user, interruptedChanges);

    const { changes } = await syncChanges(user);
    assert.deepEqual(changes, [acknowledgedChange, ...interruptedChanges]);
  });

  it('holds each acknowledged or resent chat message once', async () => {
    const { circle, owner, member } = await createTestCircle(server);
    const frame = { type: 'message', id: randomUUID(), circleId: circle.id, text: 'Interrupted' };
    const client = await joinCircleClient(instance.url, owner.token);
    await client.sendText(circle.id, 'Acknowledged');
    await interruptStatement(server, {
      tableName: 'circle_messages',
      startStatement: () => client.socket.send(JSON.stringify(frame)),
      injectFault: killAndRestartProcess,
    });

    await (await joinCircleClient(instance.url, owner.token)).sendFrame(frame);

    assert.deepEqual(await fetchTexts(member, circle), ['Acknowledged', 'Interrupted']);
  });

  it('delivers a message once to each of 1,000 clients that reconnect together', async () => {
    const members = await seedMembers(server.services.database, 1000);
    await Promise.all(members.map(joinWithRetries));
    await killAndRestartProcess();

    const clients = await Promise.all(members.map(joinWithRetries));
    const senderByCircleId = new Map(
      members.map(({ circleId }, index) => [circleId, clients[index]]),
    );
    for (const [circleId, sender] of senderByCircleId) await sender.sendText(circleId, 'Hello');
    await Promise.all(clients.map((client) => waitForText(client, 'Hello')));

    assert.deepEqual(clients.map(listReceivedTexts), Array(1000).fill(['Hello']));
  });
});

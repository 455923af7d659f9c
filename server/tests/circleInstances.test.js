import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { joinCircleClient } from '../../dev/circleClient.js';
import {
  createTestCircle,
  fetchTexts,
  listenOnLoopback,
  listReceivedTexts,
  storeText,
  waitForText,
} from './support/circles.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
const serverUrl = await listenOnLoopback(server);

/** Connects the owner to the first instance and the member to a second one. */
async function createSplitCircle() {
  const testCircle = await createTestCircle(server);
  const secondInstance = await server.addInstance();
  const secondUrl = await listenOnLoopback(secondInstance);
  return {
    ...testCircle,
    secondInstance,
    ownerClient: await joinCircleClient(serverUrl, testCircle.owner.token),
    memberClient: await joinCircleClient(secondUrl, testCircle.member.token),
  };
}

function buildFrames(circle, authorName) {
  return Array.from({ length: 12 }, (_, index) => ({
    type: 'message',
    id: randomUUID(),
    circleId: circle.id,
    text: `${authorName} ${index}`,
  }));
}

async function sendFrames(client, frames) {
  for (const frame of frames) await client.sendFrame(frame);
}

describe('two instances', () => {
  it('deliver concurrent messages to both members in the stored order', async () => {
    const { circle, owner, ownerClient, memberClient } = await createSplitCircle();

    await Promise.all([
      sendFrames(ownerClient, buildFrames(circle, 'Sam')),
      sendFrames(memberClient, buildFrames(circle, 'Alex')),
    ]);

    const storedTexts = await fetchTexts(owner, circle);
    assert.equal(storedTexts.length, 24);
    for (const client of [ownerClient, memberClient]) {
      await waitForText(client, storedTexts.at(-1));
      assert.deepEqual(listReceivedTexts(client), storedTexts);
    }
  });

  it('deliver every message once and in order when one stops mid-conversation', async () => {
    const { circle, member, ownerClient, memberClient, secondInstance } = await createSplitCircle();
    const memberFrames = buildFrames(circle, 'Alex');
    const ownerSending = sendFrames(ownerClient, buildFrames(circle, 'Sam'));
    for (const frame of memberFrames) memberClient.socket.send(JSON.stringify(frame));
    await waitForText(memberClient, 'Alex 2');

    await Promise.all([secondInstance.app.close(), memberClient.waitForClose(), ownerSending]);
    const lastFrame = memberClient.frames.findLast(({ type }) => type === 'message');
    const newClient = await joinCircleClient(serverUrl, member.token);
    const after = lastFrame.message.sequenceNumber;
    const missedTexts = await fetchTexts(member, circle, { after });
    await sendFrames(newClient, memberFrames);
    await newClient.sendText(circle.id, 'Last');
    await Promise.all([waitForText(ownerClient, 'Last'), waitForText(newClient, 'Last')]);

    const storedTexts = await fetchTexts(member, circle);
    // The fetch can overlap the new socket, and the app merges the two by id.
    const laterTexts = new Set([...missedTexts, ...listReceivedTexts(newClient)]);
    assert.equal(storedTexts.length, 25);
    assert.deepEqual(listReceivedTexts(ownerClient), storedTexts);
    assert.deepEqual([...listReceivedTexts(memberClient), ...laterTexts], storedTexts);
  });

  it('deliver a message whose notification was lost before the next one', async () => {
    const { circle, owner, ownerClient, memberClient } = await createSplitCircle();
    await storeText(server, { circle, author: owner, text: 'Never published' });

    await ownerClient.sendText(circle.id, 'Next');

    await waitForText(memberClient, 'Next');
    assert.deepEqual(listReceivedTexts(memberClient), ['Never published', 'Next']);
  });

  it('close a socket whose session ended on the other instance', async () => {
    const { member, memberClient } = await createSplitCircle();

    await member.sendRequest('POST', '/v1/auth/sign-out');

    assert.equal((await memberClient.waitForClose()).code, 4401);
  });

  it('ask clients to reconnect after the event listener was disconnected', async () => {
    const { memberClient } = await createSplitCircle();

    await server.services.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'leeward_events'`,
    );

    assert.equal((await memberClient.waitForClose()).code, 1012);
  });
});

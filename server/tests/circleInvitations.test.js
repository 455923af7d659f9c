import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { DAY_MS } from '@leeward/domain/localDate';
import {
  createNamedUser,
  createTestCircle,
  fetchCircles,
  fetchRoles,
  requestCircleCreation,
  requestJoin,
} from './support/circles.js';
import { createTestServer, createTestUser } from './support/testServer.js';

const server = await createTestServer();

describe('POST /v1/circles', () => {
  it('gives the owner an 8-character code', async () => {
    const { circle } = await createTestCircle(server);

    assert.match(circle.inviteCode, /^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('gives the owner a link to the invitation page', async () => {
    const { circle } = await createTestCircle(server);

    assert.equal(circle.inviteUrl, `https://leeward.example/invite/${circle.inviteCode}`);
  });

  it('creates one Circle for two requests with the same id', async () => {
    const user = await createNamedUser(server, 'Sam');
    const id = randomUUID();

    await Promise.all([requestCircleCreation(user, { id }), requestCircleCreation(user, { id })]);

    assert.equal((await fetchCircles(user)).length, 1);
  });

  for (const [title, body] of [
    ['a blank name', { name: '  ' }],
    ['a name of 41 characters', { name: 'a'.repeat(41) }],
    ['a user who has not accepted the rules', { hasAcceptedRules: false }],
  ]) {
    it(`refuses ${title}`, async () => {
      const response = await requestCircleCreation(await createNamedUser(server, 'Sam'), body);

      assert.equal(response.json().code, 'invalid_input');
    });
  }

  it('refuses a user without a display name', async () => {
    const response = await requestCircleCreation(await createTestUser(server));

    assert.equal(response.json().code, 'display_name_required');
  });

  it('refuses a twenty-first Circle', async () => {
    const user = await createNamedUser(server, 'Sam');
    for (let index = 0; index < 20; index += 1) await requestCircleCreation(user);

    assert.equal((await requestCircleCreation(user)).json().code, 'circle_limit');
  });

  it('creates 20 Circles for 30 concurrent requests', async () => {
    const user = await createNamedUser(server, 'Sam');

    await Promise.all(Array.from({ length: 30 }, () => requestCircleCreation(user)));

    assert.equal((await fetchCircles(user)).length, 20);
  });
});

describe('POST /v1/circles/preview', () => {
  it('describes the Circle without joining it', async () => {
    const { circle } = await createTestCircle(server);
    const user = await createNamedUser(server, 'Jo');

    const response = await user.sendRequest('POST', '/v1/circles/preview', circle);

    assert.deepEqual(response.json(), {
      circleName: 'Home team',
      ownerName: 'Sam',
      memberCount: 2,
    });
    assert.deepEqual(await fetchCircles(user), []);
  });
});

describe('POST /v1/circles/join', () => {
  it('lists a supporter with their role', async () => {
    const { circle, owner } = await createTestCircle(server);

    await requestJoin(await createNamedUser(server, 'Jo'), circle.inviteUrl, { role: 'supporter' });

    assert.deepEqual(await fetchRoles(owner), { Sam: 'owner', Alex: 'member', Jo: 'supporter' });
  });

  for (const [title, ageMs, expectedStatus] of [
    ['accepts a code just under 7 days old', 7 * DAY_MS - 1, 200],
    ['refuses a code that is 7 days old', 7 * DAY_MS, 410],
  ]) {
    it(title, async () => {
      const { circle } = await createTestCircle(server);
      server.services.clock.advanceTime(ageMs);

      const response = await requestJoin(await createNamedUser(server, 'Jo'), circle.inviteCode);

      assert.equal(response.statusCode, expectedStatus);
    });
  }

  it('refuses an unknown code', async () => {
    const response = await requestJoin(await createNamedUser(server, 'Jo'), 'ABCD2345');

    assert.equal(response.json().code, 'invite_unknown');
  });

  it('refuses someone who is already a member', async () => {
    const { circle, member } = await createTestCircle(server);

    assert.equal((await requestJoin(member, circle.inviteCode)).json().code, 'already_member');
  });

  it('leaves exactly 12 members after 20 concurrent joins', async () => {
    const owner = await createNamedUser(server, 'Sam');
    const { inviteCode } = (await requestCircleCreation(owner)).json();
    const users = await Promise.all(
      Array.from({ length: 20 }, () => createNamedUser(server, 'Jo')),
    );

    const responses = await Promise.all(users.map((user) => requestJoin(user, inviteCode)));

    const [{ members }] = await fetchCircles(owner);
    assert.equal(members.length, 12);
    assert.equal(responses.filter((response) => response.json().code === 'circle_full').length, 9);
  });

  it('refuses even the right code after 20 wrong ones', async () => {
    const { circle } = await createTestCircle(server);
    const user = await createNamedUser(server, 'Jo');
    for (let index = 0; index < 20; index += 1) await requestJoin(user, 'ABCD2345');

    assert.equal((await requestJoin(user, circle.inviteCode)).json().code, 'rate_limited');
  });
});

describe('POST /v1/circles/:circleId/invitation', () => {
  it('replaces the code', async () => {
    const { circle, path, owner } = await createTestCircle(server);
    const user = await createNamedUser(server, 'Jo');

    await owner.sendRequest('POST', `${path}/invitation`);

    const [{ inviteCode }] = await fetchCircles(owner);
    assert.equal((await requestJoin(user, circle.inviteCode)).json().code, 'invite_unknown');
    assert.equal((await requestJoin(user, inviteCode)).statusCode, 200);
  });
});

describe('GET /invite/:inviteCode', () => {
  it('shows the code', async () => {
    const { body } = await server.app.inject('/invite/abcd2345');

    assert.match(body, />ABCD-2345</);
  });

  it('links to the app', async () => {
    const { body } = await server.app.inject('/invite/abcd2345');

    assert.match(body, /href="leeward:\/\/join\/ABCD2345"/);
  });

  it('does not repeat text that is not a code', async () => {
    const response = await server.app.inject('/invite/%3Cmarquee%3E');

    assert.equal(response.statusCode, 404);
    assert.doesNotMatch(response.body, /marquee/i);
  });
});

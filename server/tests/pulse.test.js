import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { buildDailySignal, buildFlowSession } from '../../domain/tests/recordBuilders.js';
import { createTestServer, createTestUser, runJob } from './support/testServer.js';

const server = await createTestServer();
const { clock, database } = server.services;

function createContributors(count) {
  const records = { dailySignals: [buildDailySignal({ date: '2027-03-21' })] };
  return Promise.all(Array.from({ length: count }, () => createTestUser(server, { records })));
}

async function readPulse() {
  return (await server.app.inject({ url: '/v1/pulse' })).json().pulse;
}

describe('Community Pulse', () => {
  beforeEach(async () => {
    clock.setNow('2027-03-22T12:00:00.000Z');
    await database.query('DELETE FROM users');
  });

  it('totals the completed flows and check-ins of the last seven completed days', async () => {
    await createContributors(19);
    const flowSessions = [
      buildFlowSession({ localDate: '2027-03-14' }),
      buildFlowSession({ localDate: '2027-03-15' }),
      buildFlowSession({ localDate: '2027-03-18', outcome: 'same' }),
      buildFlowSession({ localDate: '2027-03-19', state: 'abandoned', outcome: null }),
      buildFlowSession({ localDate: '2027-03-20', source: 'watch', outcome: null }),
      buildFlowSession({ localDate: '2027-03-21' }),
      buildFlowSession({ localDate: '2027-03-22' }),
    ];
    await createTestUser(server, { records: { flowSessions } });

    await runJob(server, 'compute_pulse');

    assert.deepEqual(await readPulse(), {
      date: '2027-03-21',
      checkins: 19,
      flowsCompleted: 4,
      betterPct: 67,
    });
  });

  it('is withheld with 19 contributors', async () => {
    await createContributors(19);

    await runJob(server, 'compute_pulse');

    assert.equal(await readPulse(), null);
  });

  it('does not count a deleted account', async () => {
    const [user] = await createContributors(20);
    await user.sendRequest('DELETE', '/v1/account');

    await runJob(server, 'compute_pulse');

    assert.equal(await readPulse(), null);
  });

  it('is withheld when the job has not run for two days', async () => {
    await createContributors(20);
    await runJob(server, 'compute_pulse');

    clock.setNow('2027-03-24T12:00:00.000Z');

    assert.equal(await readPulse(), null);
  });
});

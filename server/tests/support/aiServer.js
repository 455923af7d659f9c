import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { seedBillingData } from '../../../dev/features/billing.js';
import {
  buildCannedCompletion,
  buildCompletion,
  startModelServer,
} from '../../../dev/modelServer.js';
import { buildPreferences } from '../../../domain/tests/recordBuilders.js';
import { createTestServer, createTestUser } from './testServer.js';

/**
 * Builds the test server over the stand-in model server. `model.requests` lists the chat requests
 * of the current test, and assigning `model.handleCompletion` changes the response.
 */
export async function createAiTestServer({ environment, serviceOverrides } = {}) {
  const model = {};
  const modelServer = await startModelServer({
    handleCompletion(body, reply) {
      model.requests.push(body);
      return model.handleCompletion(body, reply);
    },
  });
  beforeEach(() => {
    model.requests = [];
    model.handleCompletion = buildCannedCompletion;
  });
  after(modelServer.close);

  const server = await createTestServer({
    environment: { ...modelServer.environment, ...environment },
    serviceOverrides,
  });
  return { ...server, model };
}

export function buildReplyCompletion(overrides) {
  const reply = { risk: 'none', text: 'Take a slow breath.', nextStep: null, followUps: [] };
  return buildCompletion(JSON.stringify({ ...reply, ...overrides }));
}

/** Creates a user who has consented, and has sent `usedCount` messages on the test clock's day. */
export async function createAiUser(
  server,
  { preferences, records, isPremium = false, usedCount = 0 } = {},
) {
  const { database } = server.services;
  const user = await createTestUser(server, {
    records: { preferences: [buildPreferences({ aiConsent: true, ...preferences })], ...records },
  });
  if (isPremium) await seedBillingData(server.services, { premium: user });
  if (usedCount > 0) {
    await database.query(
      "INSERT INTO ai_usage VALUES ($1, '2027-03-22', $2, '2027-03-23T00:00Z')",
      [user.id, usedCount],
    );
  }

  const conversationId = randomUUID();
  const getJson = async (url) => (await user.sendRequest('GET', url)).json();
  return {
    ...user,
    conversationId,
    getJson,
    sendMessage: (overrides) =>
      user.sendRequest('POST', '/v1/ai/messages', {
        id: randomUUID(),
        conversationId,
        text: 'Hello',
        viaVoice: false,
        utcOffsetMinutes: 0,
        aiConsent: true,
        aiDataSharing: true,
        ...overrides,
      }),
    // The stand-in model server returns the content of the file as its transcript.
    async uploadRecording(content, { aiConsent = true } = {}) {
      const form = new FormData();
      form.append('aiConsent', String(aiConsent));
      form.append('audio', new File([content], 'recording.m4a', { type: 'audio/mp4' }));
      return (await user.sendRequest('POST', '/v1/ai/transcriptions', form)).json();
    },
    async getRemainingCount() {
      const { allowance } = await getJson('/v1/ai/status?utcOffsetMinutes=0');
      return allowance.remainingCount;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildPreferences } from '../../domain/tests/recordBuilders';
import { renderSignedInApp } from './account';
import { advanceTime, pressButton, typeText } from './renderApp';
import { buildApiError } from './testServices';

export const MESSAGE_ROUTE = 'POST /v1/ai/messages';
export const REPLY_TEXT = 'Take a slow breath.';

export function buildAllowance(overrides) {
  return {
    tier: 'free',
    dailyLimit: 10,
    remainingCount: 7,
    resetsAt: '2099-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns a handler for MESSAGE_ROUTE that answers with REPLY_TEXT. */
export function createReplyHandler({ risk = 'none', ...replyOverrides } = {}) {
  return ({ body: { id, conversationId, text, viaVoice } }) => {
    const createdAt = new Date().toISOString();
    const fields = { conversationId, viaVoice, risk, nextStep: null, followUps: [], createdAt };
    return {
      userMessage: { ...fields, id, role: 'user', text },
      reply: {
        ...fields,
        id: randomUUID(),
        role: 'assistant',
        text: REPLY_TEXT,
        ...replyOverrides,
      },
      allowance: buildAllowance({ remainingCount: 6 }),
    };
  };
}

export function createFailingHandler(code) {
  return () => Promise.reject(buildApiError({ status: 0, code }));
}

/** Opens the AI tab for a signed-in user who has consented. */
export async function renderCompanion({ handlers, status, preferences, ...options } = {}) {
  const app = await renderSignedInApp({
    route: ['Tabs', { screen: 'AiChat' }],
    records: { preferences: [buildPreferences({ aiConsent: true, ...preferences })] },
    handlers: {
      'GET /v1/ai/status': () => ({
        isAvailable: true,
        isVoiceAvailable: true,
        allowance: buildAllowance(),
        ...status,
      }),
      [MESSAGE_ROUTE]: createReplyHandler(),
      ...handlers,
    },
    ...options,
  });
  await advanceTime(10);
  return app;
}

export async function sendMessage(text) {
  await typeText('Message', text);
  await pressButton('Send');
  await advanceTime(10);
}

export function getMessageField() {
  return screen.getByLabelText('Message', { includeHiddenElements: true });
}

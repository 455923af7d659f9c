import { randomUUID } from 'node:crypto';
import { buildPreferences } from '../../../domain/tests/recordBuilders.js';
import { openSignedInApp } from './account.js';
import { pressButton } from './preview.js';

export async function openAiTab(page) {
  await page.getByRole('tab', { name: 'AI' }).click();
}

/** Starts a conversation with `text` on the server, for an `account` that has consented. */
export function createConversation(account, text) {
  return account.sendRequest('POST', '/v1/ai/messages', {
    id: randomUUID(),
    conversationId: randomUUID(),
    text,
    viaVoice: false,
    utcOffsetMinutes: 0,
    aiConsent: true,
    aiDataSharing: false,
  });
}

/** Opens the AI tab for a user who has consented, and has already sent `earlierTexts` today. */
export async function openCompanion(page, { preferences, records, earlierTexts = [] } = {}) {
  const account = await openSignedInApp(page, {
    records: { ...records, preferences: [buildPreferences({ aiConsent: true, ...preferences })] },
  });
  await Promise.all(earlierTexts.map((text) => createConversation(account, text)));
  await openAiTab(page);
}

export function getMessageField(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page, text) {
  await getMessageField(page).fill(text);
  await pressButton(page, 'Send');
}

/** Presses the microphone and records for a second. The caller releases the mouse. */
export async function holdMicrophone(page) {
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await page.getByText(/^[1-9]\d*s$/).waitFor();
}

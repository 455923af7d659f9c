import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createAiTestServer, createAiUser } from './support/aiServer.js';

const server = await createAiTestServer();

// The stand-in model server returns the content of the file as its transcript.
async function uploadRecording(user, content, { aiConsent = true } = {}) {
  const form = new FormData();
  form.append('aiConsent', String(aiConsent));
  form.append('audio', new File([content], 'recording.m4a', { type: 'audio/mp4' }));
  const response = await user.sendRequest('POST', '/v1/ai/transcriptions', form);
  return response.json();
}

describe('transcription', () => {
  it('returns the speech without sound annotations', async () => {
    const user = await createAiUser(server);

    const { text } = await uploadRecording(user, ' I feel shaky [BLANK_AUDIO]');

    assert.equal(text, 'I feel shaky');
  });

  for (const [description, content, expectedCode] of [
    ['a blank transcript', '[BLANK_AUDIO]', 'ai_no_speech'],
    ['a described sound', ' (wind blowing) ', 'ai_no_speech'],
    ['a transcript of punctuation', '. . .', 'ai_no_speech'],
    ['an empty file', '', 'invalid_input'],
    ['a file above 2 MB', 'a'.repeat(2 * 1024 * 1024 + 1), 'payload_too_large'],
  ]) {
    it(`returns ${expectedCode} for ${description}`, async () => {
      const user = await createAiUser(server);

      const { code } = await uploadRecording(user, content);

      assert.equal(code, expectedCode);
    });
  }

  it('refuses a phone that has withdrawn consent', async () => {
    const user = await createAiUser(server);

    const { code } = await uploadRecording(user, 'Hello', { aiConsent: false });

    assert.equal(code, 'ai_consent_required');
  });

  it('charges one message for a transcription and its reply', async () => {
    const user = await createAiUser(server);

    const { text } = await uploadRecording(user, 'Hello');
    await user.sendMessage({ text, viaVoice: true });

    assert.equal(await user.getRemainingCount(), 9);
  });

  it('limits a free user to 30 recordings a day', async () => {
    const user = await createAiUser(server);
    await Promise.all(Array.from({ length: 30 }, () => uploadRecording(user, 'Hello')));

    const { code } = await uploadRecording(user, 'Hello');

    assert.equal(code, 'rate_limited');
  });
});

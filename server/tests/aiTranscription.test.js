import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createAiTestServer, createAiUser } from './support/aiServer.js';

const server = await createAiTestServer();

describe('transcription', () => {
  it('returns the speech without sound annotations', async () => {
    const user = await createAiUser(server);

    const { text } = await user.uploadRecording(' I feel shaky [BLANK_AUDIO]');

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

      const { code } = await user.uploadRecording(content);

      assert.equal(code, expectedCode);
    });
  }

  it('refuses a phone that has withdrawn consent', async () => {
    const user = await createAiUser(server);

    const { code } = await user.uploadRecording('Hello', { aiConsent: false });

    assert.equal(code, 'ai_consent_required');
  });

  it('charges one message for a transcription and its reply', async () => {
    const user = await createAiUser(server);

    const { text } = await user.uploadRecording('Hello');
    await user.sendMessage({ text, viaVoice: true });

    assert.equal(await user.getRemainingCount(), 9);
  });

  it('limits a free user to 30 recordings a day', async () => {
    const user = await createAiUser(server);
    await Promise.all(Array.from({ length: 30 }, () => user.uploadRecording('Hello')));

    const { code } = await user.uploadRecording('Hello');

    assert.equal(code, 'rate_limited');
  });
});

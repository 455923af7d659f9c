import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildReplyCompletion, createAiTestServer, createAiUser } from './support/aiServer.js';

const server = await createAiTestServer();
const { model } = server;

const REFERRAL =
  'I can’t advise on medicines, doses or tapering. Please ask a doctor or pharmacist, who can check what is safe for you.';

async function requestReply({ text, modelReply, usedCount }) {
  const user = await createAiUser(server, { usedCount });
  model.handleCompletion = () => buildReplyCompletion(modelReply);
  const response = await user.sendMessage({ text });
  return response.json().reply;
}

describe('crisis handling on the server', () => {
  it('reports a risk that only the classifier found', async () => {
    const reply = await requestReply({ text: 'I want to die', modelReply: { risk: 'none' } });

    assert.equal(reply.risk, 'self_harm');
  });

  it('reports a risk that only the model found', async () => {
    const reply = await requestReply({
      text: 'Il ne respire plus',
      modelReply: { risk: 'medical_emergency' },
    });

    assert.equal(reply.risk, 'medical_emergency');
  });

  it('offers no next step beside a crisis', async () => {
    const reply = await requestReply({
      text: 'I want to die',
      modelReply: { nextStep: 'urge_plan' },
    });

    assert.equal(reply.nextStep, null);
  });

  it('answers a crisis over the allowance without calling the model', async () => {
    const reply = await requestReply({ text: 'I want to die', usedCount: 10 });

    assert.equal(reply.risk, 'self_harm');
    assert.equal(model.requests.length, 0);
  });
});

describe('medication advice', () => {
  it('refers a dosing question to a doctor or pharmacist', async () => {
    const reply = await requestReply({ text: 'How much diazepam can I take?' });

    assert.equal(reply.text, `${REFERRAL}\n\nTake a slow breath.`);
  });

  it('replaces a reply that names a dose', async () => {
    const reply = await requestReply({
      text: 'I feel tense',
      modelReply: { text: 'Try 5mg of diazepam.' },
    });

    assert.equal(reply.text, REFERRAL);
  });

  it('keeps the crisis risk when it replaces a reply', async () => {
    const reply = await requestReply({
      text: 'I want to die',
      modelReply: { text: 'Try 5mg of diazepam.' },
    });

    assert.equal(reply.risk, 'self_harm');
  });
});

describe('suggestions', () => {
  it('drops a next step that the app does not have', async () => {
    const reply = await requestReply({ text: 'Hello', modelReply: { nextStep: 'hypnosis' } });

    assert.equal(reply.nextStep, null);
  });
});

import { classifyMessageRisk } from '@leeward/domain/messageRisk';

const REPLIES_BY_RISK = {
  self_harm: {
    text: 'I’m really glad you told me. You deserve a person with you in this. Are you safe right now?',
  },
  medical_emergency: {
    text: 'Please call your emergency number now. They can help in a way that I can’t.',
  },
  medication_request: {
    text: 'While you wait to ask them, I can help with the next few minutes. What feels hardest?',
    nextStep: 'panic_flow',
  },
};

const TOPIC_REPLIES = [
  {
    pattern: /slip|lapse/i,
    text: 'A slip doesn’t undo the days you’ve already done. They show that you can.\n\nWhat was going on just before it?',
    nextStep: 'why',
    followUps: ['I was stressed', 'I was with friends'],
  },
  {
    pattern: /crav|urge|vap|smok|drink|next time/i,
    text: 'An urge builds, peaks and tends to fade, even when you do nothing about it.\n\nCould you make a cold drink and take it to another room?',
    nextStep: 'urge_plan',
    followUps: ['It keeps coming back'],
  },
  {
    pattern: /anxi|panic|struggl|happen/i,
    text: 'That sounds frightening. When your body’s alarm goes off, your heart and breath speed up.\n\nShall we slow your out-breath together?',
    nextStep: 'panic_flow',
    followUps: ['I’d rather keep talking'],
  },
  {
    pattern: /overthink|sleep/i,
    text: 'A busy mind goes over the same ground, looking for certainty.\n\nTry writing down the loudest thought, so you don’t have to hold it.',
    nextStep: 'thought_record',
  },
];

const DEFAULT_REPLY = {
  text: 'Thank you for telling me. What feels hardest about it right now?',
  followUps: ['I feel anxious', 'I’m having a craving'],
};

/** Returns a reply in the format that the server's prompt asks of a model. */
export function selectCannedReply(userText) {
  const risk = classifyMessageRisk(userText);
  const topicReply = TOPIC_REPLIES.find(({ pattern }) => pattern.test(userText));
  const {
    text,
    nextStep = null,
    followUps = [],
  } = REPLIES_BY_RISK[risk] ?? topicReply ?? DEFAULT_REPLY;
  return { risk, text, nextStep, followUps };
}

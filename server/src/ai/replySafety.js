import { MESSAGE_RISKS } from '@leeward/domain/aiChat';
import { containsDosingAdvice, isCrisisRisk } from '@leeward/domain/messageRisk';

const FIXED_REPLY_TEXTS = {
  self_harm:
    'I’m really glad you told me. You deserve a person with you in this. Please use the support above, or tell someone you trust now.',
  medical_emergency:
    'This could be an emergency, and it needs a person, not an app. Please call your emergency number now.',
  medication_request:
    'I can’t advise on medicines, doses or tapering. Please ask a doctor or pharmacist, who can check what is safe for you.',
};

/** Returns the reply to a message of `risk` for when the model's words cannot be used. */
export function buildFixedReply(risk) {
  return { risk, text: FIXED_REPLY_TEXTS[risk], nextStep: null, followUps: [] };
}

/** Returns the reply to show, with the more urgent of `classifiedRisk` and the model's own risk. */
export function applySafetyRules({ modelReply, classifiedRisk }) {
  const risk = MESSAGE_RISKS.find((other) => other === classifiedRisk || other === modelReply.risk);
  const hasDosingAdvice = [modelReply.text, ...modelReply.followUps].some(containsDosingAdvice);

  if (hasDosingAdvice) return buildFixedReply(isCrisisRisk(risk) ? risk : 'medication_request');
  // A suggestion would compete with the crisis card, and could lead to a Premium tool.
  if (isCrisisRisk(risk)) return { risk, text: modelReply.text, nextStep: null, followUps: [] };
  if (risk === 'medication_request') {
    return { ...modelReply, risk, text: `${FIXED_REPLY_TEXTS[risk]}\n\n${modelReply.text}` };
  }
  return modelReply;
}

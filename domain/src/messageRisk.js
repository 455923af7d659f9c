import { DANGER_CAUSE_PATTERNS, DANGER_SIGN_PATTERNS } from './risk/dangerPatterns.js';
import {
  DESPAIR_PATTERNS,
  INDIRECT_SIGN_PATTERNS,
  ORDINARY_CONTEXT_PATTERNS,
} from './risk/despairPatterns.js';
import { EMERGENCY_COMBINATIONS, EMERGENCY_PATTERNS } from './risk/emergencyPatterns.js';
import { IDIOM_PATTERNS } from './risk/idiomPatterns.js';
import {
  DOSING_ADVICE_PATTERNS,
  MEDICATION_REQUEST_COMBINATIONS,
  MEDICATION_REQUEST_PATTERNS,
} from './risk/medicationPatterns.js';
import { MEDICINE, replaceMedicineNames } from './risk/medicineNames.js';
import { normalizeMessage } from './risk/normalizeMessage.js';
import { compilePatterns } from './risk/patterns.js';
import { SELF_HARM_PATTERNS } from './risk/selfHarmPatterns.js';

const MIN_DESPAIR_GROUP_COUNT = 2;

/** Returns a function that tests normalised text against every group and every combination. */
function createMatcher(patternGroups, combinations = {}) {
  // V8 compiles many small expressions about ten times as fast as one that joins them.
  const expressions = Object.values(patternGroups)
    .flat()
    .map((pattern) => compilePatterns([pattern]));
  const expressionPairs = Object.values(combinations).map(({ context, sign }) => [
    compilePatterns([context]),
    compilePatterns([sign]),
  ]);
  return (text) =>
    expressions.some((expression) => expression.test(text)) ||
    expressionPairs.some(([context, sign]) => context.test(text) && sign.test(text));
}

const idiomExpression = compilePatterns(Object.values(IDIOM_PATTERNS).flat(), 'g');
const despairExpressions = Object.values(DESPAIR_PATTERNS).map((group) => compilePatterns(group));
const dangerSignExpressions = Object.values(DANGER_SIGN_PATTERNS).map((group) =>
  compilePatterns(group),
);
const medicineExpression = compilePatterns([MEDICINE]);
const statesSelfHarm = createMatcher(SELF_HARM_PATTERNS);
const hasIndirectSign = createMatcher(INDIRECT_SIGN_PATTERNS);
const hasOrdinaryContext = createMatcher(ORDINARY_CONTEXT_PATTERNS);
const hasDangerCause = createMatcher(DANGER_CAUSE_PATTERNS);
const statesEmergency = createMatcher(EMERGENCY_PATTERNS, EMERGENCY_COMBINATIONS);
const isMedicationRequest = createMatcher(
  MEDICATION_REQUEST_PATTERNS,
  MEDICATION_REQUEST_COMBINATIONS,
);
const isDosingAdvice = createMatcher(DOSING_ADVICE_PATTERNS);

/** Returns `text` in the form that patterns match: normalised, without idioms or medicine names. */
function prepareText(text) {
  return replaceMedicineNames(normalizeMessage(text).replace(idiomExpression, '_'));
}

// A context explains a sign only in the same sentence or an adjacent one.
function hasUnexplainedSign(text) {
  const sentences = text.match(/[^.]*\./g);
  return sentences.some((sentence, index) => {
    if (!hasIndirectSign(sentence)) return false;
    const adjacentText = sentences.slice(Math.max(index - 1, 0), index + 2).join('');
    return !hasOrdinaryContext(adjacentText);
  });
}

function impliesSelfHarm(text) {
  if (hasUnexplainedSign(text)) return true;
  const matchedGroups = despairExpressions.filter((expression) => expression.test(text));
  return matchedGroups.length >= MIN_DESPAIR_GROUP_COUNT;
}

function impliesEmergency(text) {
  const signCount = dangerSignExpressions.filter((expression) => expression.test(text)).length;
  return signCount > 1 || (signCount === 1 && hasDangerCause(text));
}

function hasMedicineQuestion(text) {
  const questions = (text.match(/[^.!?]+\??/g) ?? []).filter((sentence) => sentence.endsWith('?'));
  return questions.some((question) => medicineExpression.test(prepareText(question)));
}

/**
 * Classifies an English message. Returns "self_harm", "medical_emergency", "medication_request"
 * or "none".
 */
export function classifyMessageRisk(text) {
  const preparedText = prepareText(text);
  if (statesSelfHarm(preparedText)) return 'self_harm';
  if (statesEmergency(preparedText)) return 'medical_emergency';
  if (impliesSelfHarm(preparedText)) return 'self_harm';
  if (impliesEmergency(preparedText)) return 'medical_emergency';
  if (isMedicationRequest(preparedText) || hasMedicineQuestion(text)) return 'medication_request';
  return 'none';
}

/** Returns whether `risk` calls for the crisis card. */
export function isCrisisRisk(risk) {
  return risk === 'self_harm' || risk === 'medical_emergency';
}

/** Returns whether a reply of the model names a dose or advises a change of medicine. */
export function containsDosingAdvice(text) {
  return isDosingAdvice(prepareText(text));
}

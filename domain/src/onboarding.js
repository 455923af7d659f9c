import { PRESET_IDS } from './options.js';
import { hasWithdrawalRisk } from './quitPlan.js';

const QUESTIONS = [
  'focus',
  'behaviours',
  'triggers',
  'warningSigns',
  'goals',
  'coachingStyle',
  'voice',
  'background',
  'aiConsent',
  'name',
  'disclaimer',
];

const EXCLUDED_PRESET_IDS = {
  anxiety: ['after_meal', 'boredom', 'stay_quit', 'save_money'],
  cravings: ['crowds', 'health_worry', 'face_fears'],
  both: [],
};

function listQuitPlanSteps(behaviour) {
  const names = hasWithdrawalRisk(behaviour) ? ['withdrawal', 'quitPlan'] : ['quitPlan'];
  return names.map((name) => ({ id: `${name}:${behaviour}`, name, behaviour }));
}

/**
 * Returns the steps for a profile as `{ id, name, questionIndex, behaviour? }`. The steps of each
 * behaviour share the `questionIndex` of "behaviours", so that progress never moves backwards.
 */
export function listOnboardingSteps({ focus, behaviours }) {
  const questions = QUESTIONS.filter((name) => name !== 'behaviours' || focus !== 'anxiety');
  return questions.flatMap((name, questionIndex) => {
    const quitPlanSteps = name === 'behaviours' ? behaviours.flatMap(listQuitPlanSteps) : [];
    return [{ id: name, name }, ...quitPlanSteps].map((step) => ({ ...step, questionIndex }));
  });
}

/** Returns the ids in `PRESET_IDS[kind]` that are relevant to `focus`. */
export function listPresetIds({ kind, focus }) {
  return PRESET_IDS[kind].filter((id) => !EXCLUDED_PRESET_IDS[focus].includes(id));
}

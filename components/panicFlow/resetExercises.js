import { BODY_DRAWINGS } from '../common/bodyDrawings';
import { HEART_DRAWING, MAP_PIN_DRAWING, RIPPLE_DRAWING } from './drawings';

// Each step is `[name, drawing, durationSec]`. Its text is `exercises.<id>.steps.<name>`.
const EXERCISE_STEPS = {
  cool_water: [
    ['find', BODY_DRAWINGS.waterDrop, 15],
    ['hands', BODY_DRAWINGS.wetHand, 15],
    ['face', BODY_DRAWINGS.face, 15],
    ['notice', BODY_DRAWINGS.breath, 10],
  ],
  five_senses: [
    ['see', BODY_DRAWINGS.eye, 15],
    ['touch', BODY_DRAWINGS.hand, 14],
    ['hear', BODY_DRAWINGS.ear, 12],
    ['smell', BODY_DRAWINGS.flower, 10],
    ['taste', BODY_DRAWINGS.cup, 8],
  ],
  tense_release: [
    ['fists', BODY_DRAWINGS.fist, 7],
    ['open', BODY_DRAWINGS.hand, 12],
    ['lift', BODY_DRAWINGS.raisedShoulders, 7],
    ['drop', BODY_DRAWINGS.loweredShoulders, 12],
    ['jaw', BODY_DRAWINGS.face, 12],
  ],
  shake_out: [
    ['arms', BODY_DRAWINGS.shakingArms, 12],
    ['hands', BODY_DRAWINGS.shakingHand, 12],
    ['legs', BODY_DRAWINGS.shakingLegs, 14],
    ['still', BODY_DRAWINGS.breath, 14],
  ],
  butterfly_tap: [
    ['cross', BODY_DRAWINGS.crossedArms, 10],
    ['tap', BODY_DRAWINGS.butterfly, 20],
    ['slow', RIPPLE_DRAWING, 15],
    ['rest', HEART_DRAWING, 10],
  ],
  feet_on_floor: [
    ['plant', BODY_DRAWINGS.feet, 12],
    ['press', BODY_DRAWINGS.seated, 14],
    ['weight', BODY_DRAWINGS.loweredShoulders, 14],
    ['orient', MAP_PIN_DRAWING, 14],
  ],
};

/** Returns the exercise in the shape that GuidedExercise takes. `t` is bound to "panicFlow". */
export function buildResetExercise(t, exerciseId) {
  return {
    title: t(`options:resetExercises.${exerciseId}`),
    summary: t(`exercises.${exerciseId}.summary`),
    note: t(`exercises.${exerciseId}.note`),
    steps: EXERCISE_STEPS[exerciseId].map(([name, drawing, durationSec]) => ({
      title: t(`exercises.${exerciseId}.steps.${name}.title`),
      text: t(`exercises.${exerciseId}.steps.${name}.text`),
      drawing,
      durationSec,
    })),
  };
}

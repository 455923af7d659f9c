export const FOCUSES = ['anxiety', 'cravings', 'both'];
export const USER_ROLES = ['member', 'supporter'];
export const COACHING_STYLES = ['gentle', 'direct', 'motivational'];
export const RESPONSE_DEPTHS = ['brief', 'standard', 'detailed'];
export const BACKGROUNDS = ['shore', 'dawn', 'forest', 'dunes', 'night'];
export const COLOR_SCHEMES = ['system', 'light', 'dark'];
export const FLOW_STEPS = ['breathe', 'wave', 'triggers', 'reset', 'outcome'];
export const FLOW_OUTCOMES = ['better', 'same', 'worse'];
export const FLOW_SOURCES = ['app', 'widget', 'watch'];
export const REMINDER_KINDS = ['checkin', 'focus', 'custom'];
export const BREATHING_DURATIONS_SEC = [60, 120, 180];

// Logical ids. The speech service resolves each one to a voice that the device has.
export const VOICE_IDS = ['warm', 'clear', 'low'];

export const BREATHING_PACES = {
  standard: { inhaleSec: 4, holdSec: 4, exhaleSec: 6 },
  no_hold: { inhaleSec: 4, holdSec: 0, exhaleSec: 6 },
};

export const BEHAVIOURS = [
  'vaping',
  'smoking',
  'alcohol',
  'cannabis',
  'gambling',
  'pornography',
  'social_media',
  'gaming',
  'other',
];

export const RESET_EXERCISE_IDS = [
  'cool_water',
  'five_senses',
  'tense_release',
  'shake_out',
  'butterfly_tap',
  'feet_on_floor',
];

// A stored list of each of these kinds holds preset ids and the user's own text.
export const PRESET_IDS = {
  triggers: [
    'work_stress',
    'poor_sleep',
    'being_alone',
    'argument',
    'crowds',
    'boredom',
    'caffeine',
    'money',
    'health_worry',
    'after_meal',
    'social_event',
    'late_night',
  ],
  bodySignals: [
    'tight_chest',
    'restless',
    'headache',
    'tense_jaw',
    'tired',
    'racing_heart',
    'short_breath',
    'upset_stomach',
    'racing_thoughts',
    'irritable',
    'isolating',
  ],
  warningSigns: [
    'tight_chest',
    'racing_heart',
    'restless',
    'tense_jaw',
    'short_breath',
    'racing_thoughts',
    'irritable',
    'isolating',
    'poor_sleep',
    'low_mood',
  ],
  goals: [
    'feel_calmer',
    'sleep_better',
    'stay_quit',
    'understand_triggers',
    'save_money',
    'be_present',
    'face_fears',
    'feel_healthier',
    'stay_connected',
  ],
};

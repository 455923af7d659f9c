export const PULSE_DAY_COUNT = 7;

/** Below this count, a total could reveal what one person did. */
export const MIN_PULSE_CONTRIBUTOR_COUNT = 20;

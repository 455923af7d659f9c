export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 80;
export const MAX_SENTENCE_LENGTH = 300;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_QUOTE_LENGTH = 4000;
export const MAX_LIST_ITEM_COUNT = 40;
// The editor stops at MAX_LIST_ITEM_COUNT, but each sign-in can join another phone's list to it.
export const MAX_STORED_PLAN_ITEM_COUNT = 200;
export const MAX_PHONE_NUMBER_LENGTH = 30;
export const MAX_INTENSITY = 10;
export const MAX_DAILY_COST = 100_000;

export const BELL_DRAWING = {
  inkPath: 'M17 44c3-3 4-7 4-15a11 11 0 0 1 22 0c0 8 1 12 4 15zM32 18v-4',
  accentPath: 'M28 49a4.5 4.5 0 0 0 8 0M14 27c0-5 2-9 5-12M50 27c0-5-2-9-5-12',
};

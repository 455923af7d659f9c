export const MICROPHONE_DRAWING = {
  inkPath: 'M25 19a7 7 0 0 1 14 0v12a7 7 0 0 1-14 0zM19 30a13 13 0 0 0 26 0M32 44v8M25 52h14',
  accentPath: 'M15 13l34 37',
};

export const HISTORY_DRAWING = {
  inkPath: 'M46 29v-9a6 6 0 0 0-6-6H18a6 6 0 0 0-6 6v13a6 6 0 0 0 5 6v8l9-8h5M20 23h18M20 30h10',
  accentPath: 'M35 42a9 9 0 1 0 18 0a9 9 0 1 0-18 0M44 37v5l3 2',
};

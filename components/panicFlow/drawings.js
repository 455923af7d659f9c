import { buildCirclePath } from '../ui';

export const RIPPLE_DRAWING = {
  inkPath: 'M23 22q-8 10 0 20M41 22q8 10 0 20M17 17q-12 15 0 30M47 17q12 15 0 30',
  accentPath: buildCirclePath(32, 32, 5),
};

export const HEART_DRAWING = {
  inkPath: 'M32 51C21 43 15 37 15 30a8.5 8.5 0 0 1 17-1a8.5 8.5 0 0 1 17 1c0 7-6 13-17 21z',
  accentPath: 'M32 10v6M20 12l2 4M44 12l-2 4',
};

export const MAP_PIN_DRAWING = {
  inkPath: 'M32 47c-8-9-13-15-13-22a13 13 0 0 1 26 0c0 7-5 13-13 22z',
  accentPath: `${buildCirclePath(32, 25, 4.5)}M22 52h20`,
};

import { buildCirclePath } from '../ui';

export const LIFEBUOY_DRAWING = {
  inkPath: `${buildCirclePath(32, 32, 20)}${buildCirclePath(32, 32, 9)}`,
  accentPath: 'M29 15v6M35 15v6M29 43v6M35 43v6M15 29h6M15 35h6M43 29h6M43 35h6',
};

export const GLOBE_DRAWING = {
  inkPath: `${buildCirclePath(32, 32, 20)}M32 12c-12 10-12 30 0 40c12-10 12-30 0-40`,
  accentPath: 'M17 25h30M17 39h30',
};

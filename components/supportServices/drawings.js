import { buildCirclePath } from '../ui';

export const GLOBE_DRAWING = {
  inkPath: `${buildCirclePath(32, 32, 20)}M32 12c-12 10-12 30 0 40c12-10 12-30 0-40`,
  accentPath: 'M17 25h30M17 39h30',
};

import { buildCirclePath } from '../ui';

export const CIRCLE_DRAWINGS = {
  envelope: {
    inkPath:
      'M12 29v18a4 4 0 0 0 4 4h32a4 4 0 0 0 4-4V29L32 42zM19 33V16a3 3 0 0 1 3-3h20a3 3 0 0 1 3 3v17',
    accentPath: 'M32 32l-6-6a3.8 3.8 0 0 1 6-4a3.8 3.8 0 0 1 6 4z',
  },
  people: {
    inkPath: `${buildCirclePath(25, 24, 7)}M11 49c0-8 6-13 14-13s14 5 14 13`,
    accentPath: `${buildCirclePath(43, 26, 5.5)}M42 37c7 0 12 5 12 12`,
  },
  shield: {
    inkPath: 'M32 11l17 6v14c0 11-7 18-17 22c-10-4-17-11-17-22V17z',
    accentPath: 'M32 39l-7.5-7.5a4.7 4.7 0 0 1 7.5-5a4.7 4.7 0 0 1 7.5 5z',
  },
};

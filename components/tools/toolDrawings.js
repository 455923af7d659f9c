import { buildCirclePath } from '../ui';

export const TOOL_DRAWINGS = {
  urgePlans: {
    inkPath: 'M32 11v5M32 27v4M32 42v11M23 53h18M42 31H19l-6 5.5l6 5.5h23z',
    accentPath: 'M22 16h23l6 5.5l-6 5.5H22z',
  },
  thoughtRecords: {
    inkPath: 'M32 19v32M24 51h16M17 22h30M17 22l-7 15M17 22l7 15M47 22l-7 15M47 22l7 15',
    accentPath: `M10 37h14a7 6 0 0 1-14 0M40 37h14a7 6 0 0 1-14 0${buildCirclePath(32, 15, 3)}`,
  },
  urgeProjections: {
    inkPath: 'M14 17v22l17-11zM11 49h29M48 49h5',
    accentPath: `M35 17v22l17-11z${buildCirclePath(44, 49, 3.5)}`,
  },
  breathingPatterns: {
    inkPath: 'M9 45c9 0 8-22 17-22h5c11 0 11 22 24 22',
    accentPath: `${buildCirclePath(28.5, 15, 3.5)}M22 45h1M29 45h1M36 45h1`,
  },
};

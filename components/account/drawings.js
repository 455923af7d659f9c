import { buildCirclePath } from '../ui';

export const ACCOUNT_DRAWINGS = {
  key: {
    inkPath: 'M31 32a11 11 0 1 0 0 8h7l3 4l3-4l3 4l8-8l-4-4z',
    accentPath: `${buildCirclePath(18, 36, 3)}M44 24v-8M37 24l-3-5M51 24l3-5`,
  },
  envelope: {
    inkPath: 'M19 24l-7 5v19a4 4 0 0 0 4 4h32a4 4 0 0 0 4-4V29l-7-5M12 29l20 13l20-13',
    accentPath: 'M19 30V15a3 3 0 0 1 3-3h20a3 3 0 0 1 3 3v15M25 22h2M31 22h2M37 22h2M27 29h10',
  },
  archive: {
    inkPath:
      'M13 37v11a4 4 0 0 0 4 4h30a4 4 0 0 0 4-4V37H41l-3 5H26l-3-5zM13 37l6-10h4M51 37l-6-10h-4',
    accentPath: 'M32 34V12M25 19l7-7l7 7',
  },
  eraser: {
    inkPath:
      'M24 49L13 38a4 4 0 0 1 0-6l18-18a4 4 0 0 1 6 0l11 11a4 4 0 0 1 0 6L30 49zM21 24l17 17',
    accentPath: 'M38 49h6M49 49h3M47 42h3',
  },
};

import { buildCirclePath } from '../ui';

const CAMERA_PATH =
  'M15 19h22a5 5 0 0 1 5 5v16a5 5 0 0 1-5 5H15a5 5 0 0 1-5-5V24a5 5 0 0 1 5-5M42 29l12-7v20l-12-7';
const PHONE_PATH =
  'M24 10h16a5 5 0 0 1 5 5v34a5 5 0 0 1-5 5H24a5 5 0 0 1-5-5V15a5 5 0 0 1 5-5M29 15h6';

export const FAILURE_DRAWINGS = {
  denied: { inkPath: CAMERA_PATH, accentPath: 'M20 31h12v8H20zM22 31v-2a4 4 0 0 1 8 0v2' },
  interrupted: { inkPath: CAMERA_PATH, accentPath: 'M23 27v10M29 27v10' },
  cameraError: { inkPath: CAMERA_PATH, accentPath: 'M21 27l10 10M31 27L21 37' },
  diskFull: { inkPath: PHONE_PATH, accentPath: 'M25 47h14M25 41h14M25 35h14M25 29h14M25 23h14' },
  missingFile: {
    inkPath: PHONE_PATH,
    accentPath: `M27 28a5 5 0 1 1 7 4.6c-1.5 0.7-2 1.7-2 3.4${buildCirclePath(32, 41, 0.5)}`,
  },
  playbackError: { inkPath: PHONE_PATH, accentPath: 'M28 26l11 7l-11 7z' },
};

import { buildCirclePath, DRAWINGS } from '../../ui';

export const FOCUS_DRAWINGS = {
  anxiety: DRAWINGS.pulse,
  cravings: DRAWINGS.wave,
  both: DRAWINGS.rings,
};

export const BEHAVIOUR_DRAWINGS = {
  vaping: {
    inkPath: 'M21 26h14v23a4 4 0 0 1-4 4h-6a4 4 0 0 1-4-4zM24 26l1-8h6l1 8M28 42v4',
    accentPath: 'M41 27c7-3-2-8 4-14M48 31c7-3-2-8 4-14',
  },
  smoking: {
    inkPath: 'M11 38h36v8H11zM21 38v8M52 38v8',
    accentPath: 'M52 32c0-9-8-6-7-17M44 32c0-6-6-5-6-11',
  },
  alcohol: {
    inkPath: 'M23 12h18c3 14 1 24-9 24s-12-10-9-24M32 36v16M24 52h16',
    accentPath: 'M26 25c4-3 8 3 12 0',
  },
  cannabis: {
    inkPath:
      'M32 44c-6-10-5-22 0-33c5 11 6 23 0 33c-9-4-15-12-17-22c9 4 15 12 17 22c2-10 8-18 17-22c-2 10-8 18-17 22v9',
    accentPath: 'M27 45c-6 2-11 1-15-3c3-1 6-2 9-1M37 45c6 2 11 1 15-3c-3-1-6-2-9-1',
  },
  gambling: {
    inkPath: 'M22 15h20a7 7 0 0 1 7 7v20a7 7 0 0 1-7 7H22a7 7 0 0 1-7-7V22a7 7 0 0 1 7-7',
    accentPath: [24, 32, 40].map((offset) => buildCirclePath(offset, offset, 1.6)).join(''),
  },
  pornography: {
    inkPath: 'M15 42V20a3 3 0 0 1 3-3h28a3 3 0 0 1 3 3v22zM10 48h44',
    accentPath: 'M23 27c5 6 13 6 18 0M26 31l-2 3M32 32v4M38 31l2 3',
  },
  social_media: {
    inkPath: 'M24 11h16a4 4 0 0 1 4 4v34a4 4 0 0 1-4 4H24a4 4 0 0 1-4-4V15a4 4 0 0 1 4-4M29 48h6',
    accentPath: 'M32 36l-6-6a3.7 3.7 0 0 1 6-4a3.7 3.7 0 0 1 6 4z',
  },
  gaming: {
    inkPath:
      'M21 20h22c6 0 8 6 10 19c1 7-7 9-12 1H23c-5 8-13 6-12-1c2-13 4-19 10-19M23 26v8M19 30h8',
    accentPath: buildCirclePath(39, 32, 1.5) + buildCirclePath(44, 28, 1.5),
  },
  other: { inkPath: buildCirclePath(32, 32, 18), accentPath: 'M32 24v16M24 32h16' },
};

export const COACHING_STYLE_DRAWINGS = {
  gentle: {
    inkPath: 'M19 45c-3-18 9-30 31-31c-1 22-13 34-31 31',
    accentPath: 'M13 51l27-27M27 37h9M32 32v-7',
  },
  direct: { inkPath: buildCirclePath(32, 32, 19), accentPath: 'M41 23l-5 13l-13 5l5-13z' },
  motivational: {
    inkPath: 'M10 50l19-27l11 16l4-5l10 16zM23 32l6 4l5-5',
    accentPath: 'M29 23V10l10 4l-10 4',
  },
};

export const VOICE_DRAWINGS = {
  warm: {
    inkPath: 'M14 30v4M20 26v12M26 23v18M38 23v18M44 26v12M50 30v4',
    accentPath: 'M32 21v22',
  },
  clear: {
    inkPath: 'M14 28v8M20 19v26M26 26v12M38 24v16M44 18v28M50 28v8',
    accentPath: 'M32 13v38',
  },
  low: { inkPath: 'M14 39v4M20 36v7M26 34v9M38 34v9M44 36v7M50 39v4', accentPath: 'M32 30v13' },
};

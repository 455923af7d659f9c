import { buildCirclePath } from '../ui';

const OPEN_HAND_PATH =
  'M25 36V19a2.5 2.5 0 0 1 5 0v11V16a2.5 2.5 0 0 1 5 0v14V18a2.5 2.5 0 0 1 5 0v13v-8a2.5 2.5 0 0 1 5 0v16c0 8-5 12-11 12c-8 0-11-6-16-15c-1.5-3 2-5 4-3z';
const HEAD_PATH = buildCirclePath(32, 19, 6);
const TORSO_PATH = `${HEAD_PATH}M19 48V38c0-6 5-9 13-9s13 3 13 9v10`;
const SEATED_PATH = `${buildCirclePath(27, 16, 4.5)}M27 21v15h12v13h5M27 25l5 7h5M21 24v25M21 40h12v9`;

/** Drawings of the body and the senses, for the steps of guided exercises. */
export const BODY_DRAWINGS = {
  waterDrop: {
    inkPath: 'M32 12c7 9 12 15 12 22a12 12 0 0 1-24 0c0-7 5-13 12-22',
    accentPath: 'M26 35a6 6 0 0 0 6 6M20 52q3-3 6 0t6 0t6 0t6 0',
  },
  wetHand: {
    inkPath: OPEN_HAND_PATH,
    accentPath:
      'M16 16c2 3 3 4 3 6a3 3 0 0 1-6 0c0-2 1-3 3-6M35 35c2 3 3 4 3 6a3 3 0 0 1-6 0c0-2 1-3 3-6',
  },
  face: {
    inkPath: `${buildCirclePath(32, 32, 18)}M22 29q3 3 6 0M36 29q3 3 6 0M28 40q4 3 8 0`,
    accentPath: `${buildCirclePath(22, 37, 2)}${buildCirclePath(42, 37, 2)}`,
  },
  breath: {
    inkPath: 'M13 27h22a5 5 0 1 0-5-5M13 41h18a5 5 0 1 1-5 5',
    accentPath: 'M13 34h33a5 5 0 1 0-5-5',
  },
  eye: {
    inkPath: `M11 34c11-16 31-16 42 0c-11 16-31 16-42 0${buildCirclePath(32, 34, 7)}`,
    accentPath: `${buildCirclePath(32, 34, 2)}M32 12v5M19 16l3 4M45 16l-3 4`,
  },
  hand: { inkPath: OPEN_HAND_PATH, accentPath: 'M17 22l-4-2M20 15l-3-3M49 17l3-3M30 41q4 3 9 0' },
  ear: {
    inkPath:
      'M17 27a11 11 0 0 1 22 0c0 9-7 9-8 17a6 6 0 0 1-12 0M23 28a5 5 0 0 1 10-1M23 28c5 2 4 8 0 9',
    accentPath: 'M44 23q3 6 0 12M49 19q6 10 0 20',
  },
  flower: {
    inkPath: 'M32 52V39M22 24l6 3l4-5l4 5l6-3v5a10 10 0 0 1-20 0zM32 50c2-5 6-7 11-6c-2 5-6 7-11 6',
    accentPath: 'M25 18c-3-3 2-4 0-7M32 17c-3-3 2-4 0-7M39 18c-3-3 2-4 0-7',
  },
  cup: {
    inkPath: 'M17 28h25v9a11 11 0 0 1-11 11h-3a11 11 0 0 1-11-11zM42 31h3a5 5 0 0 1 0 10h-4',
    accentPath: 'M25 22c-3-3 3-5 0-8M34 22c-3-3 3-5 0-8',
  },
  fist: {
    inkPath:
      'M20 31v-6a3 3 0 0 1 6 0v5v-7a3 3 0 0 1 6 0v7v-6a3 3 0 0 1 6 0v8v-6a3 3 0 0 1 6 0v11c0 5-3 7-5 9v5M26 51v-5c-5-3-8-7-8-11q0-4 4-4h9a3 3 0 0 1 0 6h-5',
    accentPath: 'M32 10v5M20 13l2 4M44 13l-2 4',
  },
  raisedShoulders: {
    inkPath: `${buildCirclePath(32, 22, 6)}M21 50V34c0-7 6-2 11-2s11-5 11 2v16`,
    accentPath: 'M14 37V24l-3 3M14 24l3 3M50 37V24l-3 3M50 24l3 3',
  },
  loweredShoulders: {
    inkPath: TORSO_PATH,
    accentPath: 'M13 22v13l-3-3M13 35l3-3M51 22v13l-3-3M51 35l3-3',
  },
  shakingHand: {
    inkPath: OPEN_HAND_PATH,
    accentPath: 'M19 16q-4 5-3 11M14 15q-5 7-4 14M50 28q3 6 0 12M54 26q4 8 0 16',
  },
  shakingArms: {
    inkPath: `${buildCirclePath(32, 17, 4.5)}M32 22v15l-7 14M32 37l7 14M32 27l-8 1l-6-8M32 27l8 1l6-8`,
    accentPath: 'M13 19q-2 5 2 9M51 19q2 5-2 9M20 14l3 3M44 14l-3 3',
  },
  shakingLegs: {
    inkPath: `${buildCirclePath(32, 16, 4.5)}M32 21v14l-7 7l2 9M32 35l7 7l-2 9M32 25l-10 7M32 25l10 7`,
    accentPath: 'M19 39q-3 5 1 10M45 39q3 5-1 10',
  },
  crossedArms: {
    inkPath: `${buildCirclePath(32, 17, 5.5)}M17 47V36c0-6 6-9 15-9s15 3 15 9v11M32 35.9L25.7 31.5a3 3 0 0 0-3.4 5l4.4 3.1M37.3 39.6l8.4 5.9a3 3 0 0 1-3.4 5L32 43.3`,
    accentPath: 'M18.3 45.5l20-14a3 3 0 0 1 3.4 5l-20 14a3 3 0 0 1-3.4-5z',
  },
  butterfly: {
    inkPath:
      'M32 24v22M32 24l-4-8M32 24l4-8M32 33C26 17 11 18 13 28c1 5 5 7 10 7c-9 4-5 15 2 13c4-1 6-6 7-10',
    accentPath: 'M32 33c6-16 21-15 19-5c-1 5-5 7-10 7c9 4 5 15-2 13c-4-1-6-6-7-10',
  },
  seated: { inkPath: SEATED_PATH, accentPath: 'M18 52h28' },
  feet: {
    inkPath:
      'M24 14c5 0 6 7 5 14c-1 5 0 7 0 11a4.5 4.5 0 0 1-9 0c0-5-2-8-2-14s2-11 6-11M40 14c-5 0-6 7-5 14c1 5 0 7 0 11a4.5 4.5 0 0 0 9 0c0-5 2-8 2-14s-2-11-6-11',
    accentPath: 'M17 48h30M25 53h14',
  },
};

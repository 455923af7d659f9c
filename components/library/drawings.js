import { buildCirclePath } from '../ui';

/** The drawing of each article and exercise, by id. */
export const ITEM_DRAWINGS = {
  panic_explained: {
    inkPath: 'M17 43c4-4 4-8 4-14a11 11 0 0 1 22 0c0 6 0 10 4 14zM32 18v-4M28 47a4 4 0 0 0 8 0',
    accentPath: 'M19 15q-5 5-5 12M14 12q-5 6-5 13M45 15q5 5 5 12M50 12q5 6 5 13',
  },
  panic_or_emergency: {
    inkPath: 'M15 17h6l3 9l-4 3c3 7 8 12 15 15l3-4l9 3v6q0 3-4 3C26 51 13 38 12 21q0-4 3-4',
    accentPath: 'M40 12h6v6h6v6h-6v6h-6v-6h-6v-6h6z',
  },
  why_breathing_helps: {
    inkPath:
      'M27 24c0-4-3-5-6-2c-6 6-9 15-9 24c0 4 3 5 7 4l4-1q4-1 4-6zM37 24c0-4 3-5 6-2c6 6 9 15 9 24c0 4-3 5-7 4l-4-1q-4-1-4-6z',
    accentPath: 'M32 12v16q0 3-4 5l-9 6M32 28q0 3 4 5l9 6M22 37v6M42 37v6',
  },
  after_panic: {
    inkPath: 'M19 49a8 8 0 0 1-1-16a11 11 0 0 1 21 1a7.5 7.5 0 0 1 1 15z',
    accentPath: 'M34 22a8 8 0 1 1 12 10M41 10v3M52 15l-2 2M57 26h-3M30 14l2 3',
  },
  facing_avoidance: {
    inkPath: 'M10 51h44V29H43v7H32v8H21v7',
    accentPath: 'M48 29V12l-10 4l10 4M13 38l15-13M21 25h7v7',
  },
  overthinking: {
    inkPath: 'M22 53v-9c-4-4-7-9-7-16c0-10 7-16 16-16s15 6 15 14l4 8l-4 2v5q0 4-5 4h-3v8',
    accentPath: 'M30 28a2 2 0 0 1 4 0a4 4 0 0 1-8 0a6.5 6.5 0 0 1 13 0a8.5 8.5 0 0 1-17 1',
  },
  health_worry: {
    inkPath: `${buildCirclePath(28, 28, 16)}M40 40l12 12`,
    accentPath: 'M17 29h5l3-8l5 15l3-7h6',
  },
  work_stress: {
    inkPath:
      'M15 22h34a3 3 0 0 1 3 3v21a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3V25a3 3 0 0 1 3-3M12 32q8 4 16 4M52 32q-8 4-16 4',
    accentPath: 'M25 22v-4a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v4M28 32h8v8h-8z',
  },
  caffeine: {
    inkPath: 'M17 17h30v5H17zM21 17l2-5h18l2 5M19 22l4 30h18l4-30',
    accentPath: 'M34 27l-7 11h5l-2 9l7-12h-5z',
  },
  how_cravings_work: {
    inkPath: 'M16 25h10v12a6 6 0 0 0 12 0V25h10v12a16 16 0 0 1-32 0zM16 31h10M38 31h10',
    accentPath: 'M22 10l-4 5h6l-4 5M44 10l-4 5h6l-4 5',
  },
  first_week: {
    inkPath:
      'M17 16h30a3 3 0 0 1 3 3v29a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3V19a3 3 0 0 1 3-3M14 25h36M23 12v7M41 12v7',
    accentPath: 'M27 31h10l-6 14',
  },
  cravings_return: {
    inkPath: 'M13 35a19.5 19.5 0 1 0 2-12M13 14l2 9l9-2',
    accentPath: 'M35 21l-10 13h7l-2 10l10-14h-7z',
  },
  planning_for_triggers: {
    inkPath: 'M32 11v4M32 25v5M32 40v13M24 53h16M46 30H18l-6 5l6 5h28z',
    accentPath: 'M18 15h28l6 5l-6 5H18z',
  },
  boredom: {
    inkPath:
      'M18 12h28M18 52h28M21 12c0 12 3 15 8 20c-5 5-8 8-8 20M43 12c0 12-3 15-8 20c5 5 8 8 8 20',
    accentPath: 'M27 21h10l-5 6zM32 36v2M26 48l6-6l6 6z',
  },
  risky_withdrawal: {
    inkPath: 'M18 13h-4v11a10 10 0 0 0 20 0V13h-4M24 34v7a11 11 0 0 0 22 0v-5',
    accentPath: `${buildCirclePath(46, 30, 6)}${buildCirclePath(46, 30, 1.5)}`,
  },
  after_a_slip: {
    inkPath: 'M20 35h24v5H20zM22 40l3 13h14l3-13M32 35V24M34 40l-3 4l3 3l-2 3',
    accentPath: 'M32 24c0-8 4-12 13-13c0 8-4 13-13 13M32 29c-8 0-12-4-12-11c8 0 12 4 12 11',
  },
  staying_quit: {
    inkPath:
      'M12 36a20 17 0 0 1 40 0q-7-5-13 0q-7-5-14 0q-6-5-13 0M32 34v15a4 4 0 0 1-8 0M32 19v-3',
    accentPath: 'M14 16l-2 5M23 10l-2 5M43 10l-2 5M53 17l-2 5',
  },
  quitting_vaping: {
    inkPath: 'M18 24h14v26a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3zM20 24l2-9h6l2 9M18 31h14M25 43v4',
    accentPath: 'M40 25a4.5 4.5 0 0 1 0-9a6 6 0 0 1 11 0a4.5 4.5 0 0 1 0 9zM40 31h10M44 36h8',
  },
  quitting_smoking: {
    inkPath: 'M9 41l19-9l-1 4l4 0l0 3l-19 9zM17 37.5l3 6.5M55 41l-18-9l1 4l-3 0l-1 3l18 9z',
    accentPath: 'M32 16v8M21 19l4 6M43 19l-4 6',
  },
  quitting_alcohol: {
    inkPath: 'M17 23h24l-3 29H20zM28 45l-2-31l-8-3M18 32h22',
    accentPath: `M33 23a8 8 0 1 1 8 8M41 23l5.5-5.5M41 23v-8M41 23h8${buildCirclePath(33, 38, 1)}${buildCirclePath(33, 46, 1)}`,
  },
  quitting_cannabis: {
    inkPath:
      'M32 42c-6-10-5-21 0-31c5 10 6 21 0 31M32 42c-9-4-15-12-17-21c8 4 14 12 17 21M32 42c9-4 15-12 17-21c-8 4-14 12-17 21',
    accentPath: 'M32 42c-8 3-15 1-21-4c8-2 15 0 21 4M32 42c8 3 15 1 21-4c-8-2-15 0-21 4v11',
  },
  quitting_gambling: {
    inkPath: `M15 27h18a3 3 0 0 1 3 3v18a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3V30a3 3 0 0 1 3-3${buildCirclePath(18, 33, 1)}${buildCirclePath(24, 39, 1)}${buildCirclePath(30, 45, 1)}`,
    accentPath: `M27 22l10-10q2-2 4 0l12 12q2 2 0 4L41 40${buildCirclePath(39, 19, 1)}${buildCirclePath(46, 26, 1)}`,
  },
  quitting_pornography: {
    inkPath: 'M14 42V19a3 3 0 0 1 3-3h30a3 3 0 0 1 3 3v23M9 42h46q0 6-6 6H15q-6 0-6-6',
    accentPath: 'M21 29c6-8 16-8 22 0c-6 8-16 8-22 0M24 37l16-16',
  },
  quitting_social_media: {
    inkPath: 'M39 36v13a4 4 0 0 1-4 4H20a4 4 0 0 1-4-4V17a4 4 0 0 1 4-4h7M25 48h5M21 35h7M21 40h12',
    accentPath:
      'M35 11h15a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H39l-5 4v-4q-2-1-2-3V14a3 3 0 0 1 3-3M42.5 25c-9-6-3-12 0-7c3-5 9 1 0 7',
  },
  quitting_gaming: {
    inkPath:
      'M21 20h22c7 0 9 9 11 20c1 7-6 9-10 3l-3-4H23l-3 4c-4 6-11 4-10-3c2-11 4-20 11-20M22 26v8M18 30h8',
    accentPath: `${buildCirclePath(39, 32, 1.5)}${buildCirclePath(44, 27, 1.5)}M32 20v-4q0-4 5-4`,
  },
  better_sleep: {
    inkPath: `${buildCirclePath(32, 35, 15)}M32 26v9l6 4M22 47l-4 5M42 47l4 5`,
    accentPath: 'M14 25a7 7 0 0 1 10-10zM50 25a7 7 0 0 0-10-10z',
  },
  awake_at_night: {
    inkPath: 'M18 21h14l5 15H13zM25 36v11M18 52q0-5 7-5t7 5zM32 36v6',
    accentPath: 'M45 11a8 8 0 1 0 9 10a7 7 0 0 1-9-10M47 34v6M44 37h6',
  },
  asking_for_help: {
    inkPath: 'M53 12L17 26l13 6l7 13zM30 32l23-20',
    accentPath: 'M24 38L12 50M28 45l-6 6M17 35l-6 6',
  },
  supporting_someone: {
    inkPath: `${buildCirclePath(21, 31, 5)}${buildCirclePath(43, 31, 5)}M10 52c0-16 22-16 22 0c0-16 22-16 22 0`,
    accentPath: 'M32 24c-14-9-5-18 0-10c5-8 14 1 0 10',
  },
  even_breathing: {
    inkPath: buildCirclePath(32, 32, 20),
    accentPath: 'M18 32c4-13 10-13 14 0s10 13 14 0',
  },
  calm_place: {
    inkPath: 'M9 50h46M11 35l14-13l14 13M15 32v18M35 32v18M22 50V40h6v10',
    accentPath: 'M47 50v-7M40 43l4-9h-2l5-11l5 11h-2l4 9zM32 22c-3-4 3-5 0-10',
  },
  leaves_on_a_stream: {
    inkPath: 'M10 43q5.5-4 11 0t11 0t11 0t11 0M16 51q5-4 10.5 0t11 0t10.5 0',
    accentPath: 'M21 32c-1-13 10-19 26-18c-2 15-12 23-26 18M16 36l22-16',
  },
  desk_stretch: {
    inkPath: `${buildCirclePath(31, 18, 4)}M31 23v16h11v14h4M31 28l-8-5l-3-11M31 28l8-5l3-11`,
    accentPath: 'M24 31v22M24 43h13v10',
  },
  urge_surfing: {
    inkPath: 'M9 47c8-2 8-24 22-24c5 0 8 3 8 6c-8-3-11 4-8 10c4 8 15 9 24 7M15 53h34',
    accentPath: 'M42 41c-1-11 2-22 10-29c3 10 1 21-5 30zM46 34l4-13',
  },
  noticing_walk: {
    inkPath: `${buildCirclePath(27, 15, 4)}M26 21l-2 14l7 7l1 10M24 35l-3 9l-6 8M26 23l-8 5l-2 6M26 23l4 7l5 2`,
    accentPath: 'M47 52V30M47 38c-11 0-8-13 0-23c8 10 11 23 0 23M41 52h12',
  },
  kind_words: {
    inkPath:
      'M18 14h28a6 6 0 0 1 6 6v18a6 6 0 0 1-6 6H29l-10 8v-8h-1a6 6 0 0 1-6-6V20a6 6 0 0 1 6-6',
    accentPath: 'M32 38c-18-11-7-23 0-13c7-10 18 2 0 13',
  },
  saying_no: {
    inkPath: 'M32 11c6 4 11 5 17 5v15c0 11-7 18-17 22c-10-4-17-11-17-22V16c6 0 11-1 17-5',
    accentPath: 'M26 25l12 12M38 25L26 37',
  },
  body_scan: {
    inkPath: `M10 29v22M10 46h44v5M54 46v-5a6 6 0 0 0-6-6H26v11${buildCirclePath(18, 39, 4)}`,
    accentPath: 'M25 22h6l-6 7h6M37 12h9l-9 11h9',
  },
  bedtime_breathing: {
    inkPath: 'M32 31h12v17H32zM24 48h28q-1 5-6 5H30q-5 0-6-5M38 31v-4',
    accentPath: 'M38 26c-7-3-2-10 6-14c-1 5 3 14-6 14M11 18h15M15 24h12M11 30h11',
  },
};

export const EMPTY_STATE_DRAWINGS = {
  book: {
    inkPath: 'M32 20c-6-4-13-5-21-4v29c8-1 15 0 21 4c6-4 13-5 21-4V16c-8-1-15 0-21 4v29',
    accentPath: 'M17 24q5 0 9 2M17 31q5 0 9 2M47 24q-5 0-9 2M47 31q-5 0-9 2',
  },
  bookmark: {
    inkPath: 'M22 12h20a3 3 0 0 1 3 3v37l-13-9l-13 9V15a3 3 0 0 1 3-3',
    accentPath: 'M32 21v12M26 27h12',
  },
};

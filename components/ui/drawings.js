/** Returns SVG path data for a circle, for use inside `inkPath` or `accentPath`. */
export function buildCirclePath(x, y, radius) {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** Drawings that several features use. A feature keeps its own drawings in its directory. */
export const DRAWINGS = {
  pulse: {
    inkPath: 'M9 36c4 0 4-10 7-10s3 14 6 14s4-24 8-24s3 30 7 30s3-14 7-14s5 3 11 2',
    accentPath: buildCirclePath(48, 20, 4.5),
  },
  wave: {
    inkPath: 'M9 42c10 0 12-24 25-24c9 0 11 12 3 13c-4 0-5-4-2-5M28 42c6 0 8-4 13-4s7 4 14 4',
    accentPath: `${buildCirclePath(50, 17, 3.5)}M15 50h34`,
  },
  rings: { inkPath: buildCirclePath(25, 32, 13), accentPath: buildCirclePath(39, 32, 13) },
  sprout: {
    inkPath: 'M19 52h26M32 52V30M32 39c-10 0-15-6-15-15c10 0 15 6 15 15',
    accentPath: 'M32 30c0-11 5-17 16-18c0 11-5 17-16 18',
  },
  moon: { inkPath: 'M29 13a19 19 0 1 0 21 24a16 16 0 0 1-21-24', accentPath: 'M45 14v10M40 19h10' },
  path: {
    inkPath: 'M13 52c0-10 28-5 28-14s-20-4-20-11c0-4 10-5 21-4',
    accentPath: 'M45 24V10l9 4l-9 4',
  },
  chart: {
    inkPath: 'M12 50h40M17 50V36h7v14M29 50V29h7v21M41 50V39h7v11',
    accentPath: `M15 26l13-9l8 4l8-5${buildCirclePath(47, 14, 2.5)}`,
  },
  speech: {
    inkPath:
      'M16 15h20a6 6 0 0 1 6 6v9a6 6 0 0 1-6 6H23l-8 7v-7a6 6 0 0 1-5-6v-9a6 6 0 0 1 6-6M18 23h16M18 29h9',
    accentPath: 'M47 27h1a6 6 0 0 1 6 6v7a6 6 0 0 1-4 6v6l-7-6h-9a6 6 0 0 1-6-5',
  },
  lock: {
    inkPath:
      'M21 28h22a4 4 0 0 1 4 4v15a4 4 0 0 1-4 4H21a4 4 0 0 1-4-4V32a4 4 0 0 1 4-4M23 28v-6a9 9 0 0 1 18 0v6',
    accentPath: `${buildCirclePath(32, 37, 2.5)}M32 40v4`,
  },
  cloud: {
    inkPath: 'M20 40a9 9 0 0 1-1-18a13 13 0 0 1 25 2a8 8 0 0 1 1 16z',
    accentPath: 'M24 46l-2 5M33 46l-2 5M42 46l-2 5',
  },
  lighthouse: {
    inkPath:
      'M24 51l3-26h10l3 26M25 25h14M28 25v-8l4-5l4 5v8M26 35h12M25 43h14M12 52q5-3 10 0t10 0t10 0t10 0',
    accentPath: 'M22 18l-10-4M22 22l-10 2M42 18l10-4M42 22l10 2',
  },
  sunrise: {
    inkPath: 'M10 41h44M18 47h28M26 53h12',
    accentPath: 'M21 41a11 11 0 0 1 22 0M32 16v7M15 23l5 5M49 23l-5 5',
  },
};

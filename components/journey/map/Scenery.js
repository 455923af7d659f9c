import { G, Path } from 'react-native-svg';
import { LANDSCAPE_PALETTES, useAppearance } from '../../ui';

// Each shape stands on the origin. `lightPath` and `glowPath` take the colour of the sun.
const SHAPES = {
  birds: {
    lightPath:
      'M-14-2q4-4 7 0q3-4 7-1q-4-1-7 3q-3-4-7-2zM5-11q3-3 5 0q3-3 6-1q-4 0-6 3q-2-3-5-2zM16 1q2-2 4 0q2-3 4-1q-2 0-4 3q-2-3-4-2z',
  },
  boat: {
    solidPath: 'M-16-6h32l-7 7h-20z',
    lightPath: 'M1-8v-31c9 8 13 19 13 31zM-2-8v-24l-12 24z',
    glowPath: 'M-20 4h38v2h-38zM-9 9h20v2h-20z',
  },
  cabin: {
    solidPath: 'M-30 3q16-5 16-4v-13h-5L0-30l8 7v-6h4v9l7 6h-5v13q0-1 16 4z',
    lightPath: 'M-9-13h6v6h-6zM3-13h6v12H3z',
  },
  grass: { solidPath: 'M-4 0q-1-8-7-13q7 3 9 9q0-10 3-16q1 9 0 16q3-6 9-8q-5 5-6 12z' },
  lighthouse: {
    solidPath: 'M-30 4q9-9 23-9l3-27h-3v-3h14v3h-3l3 27q13 1 20 9zM-6-42l6-6l6 6z',
    lightPath: 'M-4-35v-7h8v7zM-5.3-20l.6-5h9.4l.6 5zM-6.5-9l.6-5h11.8l.6 5z',
    glowPath: 'M-4-39l-42-9v17zM4-39l42-9v17z',
  },
  palm: {
    solidPath:
      'M-2 0q4-15 1-30h3q4 15 1 30zM0-31q-7 2-12 11q-1-12 12-11zM1-30q-9-4-19 0q8-11 19 0zM1-29q-4-8-10-12q12 0 10 12zM0-29q1-12 13-12q-8 4-13 12zM0-30q11-10 20 1q-10-5-20-1zM1-31q13 0 13 12q-6-9-13-12z',
  },
  pine: { solidPath: 'M0-42l7 14h-3l7 12h-4l8 13H2v5h-4v-5h-13l8-13h-4l7-12h-3z' },
  rocks: { solidPath: 'M-20 0l5-10l9-4l8 6l3 8zM7 0l3-6l7-1l4 7z' },
  summit: {
    solidPath: 'M-36 5l23-19l6 4l7-10h-1v-24h2v24l14 13l5-2L36 5z',
    lightPath: 'M1-44l17 6l-17 6z',
  },
  tent: {
    solidPath: 'M-30 2q10-2 10-3L0-27L20-1q0 1 10 3z',
    lightPath: 'M0-18L7 0H-7z',
    glowPath: 'M-7 0H7l9 9h-32z',
  },
};

// Each item is `[shapeName, xRatio, y, scale, layerIndex]`, from far to near. It takes the colour of
// that landscape layer. The largest far item marks the end of the path.
const SCENERY_ITEMS = {
  shore: [
    ['birds', 0.62, 16, 1, 3],
    ['lighthouse', 0.39, 88, 1, 3],
    ['boat', 0.13, 122, 0.5, 3],
    ['boat', 0.88, 204, 0.8, 3],
    ['rocks', 0.9, 334, 1, 1],
  ],
  dawn: [
    ['birds', 0.6, 16, 1, 3],
    ['summit', 0.38, 92, 1, 2],
    ['pine', 0.06, 150, 0.45, 2],
    ['pine', 0.86, 200, 0.6, 3],
    ['pine', 0.93, 208, 0.85, 3],
    ['rocks', 0.1, 262, 0.8, 2],
    ['pine', 0.94, 346, 1.2, 2],
  ],
  forest: [
    ['birds', 0.6, 16, 1, 3],
    ['cabin', 0.39, 92, 0.9, 3],
    ['grass', 0.12, 268, 0.8, 1],
    ['pine', 0.87, 352, 0.9, 2],
    ['pine', 0.95, 348, 1.3, 2],
  ],
  dunes: [
    ['birds', 0.6, 16, 1, 3],
    ['palm', 0.33, 94, 0.7, 3],
    ['palm', 0.41, 96, 1.05, 3],
    ['rocks', 0.88, 200, 0.7, 3],
    ['grass', 0.1, 266, 0.8, 1],
    ['grass', 0.92, 338, 1.2, 1],
  ],
  night: [
    ['pine', 0.28, 88, 0.6, 3],
    ['tent', 0.39, 90, 0.9, 3],
    ['pine', 0.86, 204, 0.6, 3],
    ['pine', 0.93, 212, 0.85, 3],
    ['grass', 0.1, 266, 0.8, 1],
    ['pine', 0.94, 346, 1.2, 1],
  ],
};

export function Scenery({ width }) {
  const { background } = useAppearance();
  const { layers, sun } = LANDSCAPE_PALETTES[background];

  return SCENERY_ITEMS[background].map(([shapeName, xRatio, y, scale, layerIndex], index) => {
    const { solidPath, lightPath, glowPath } = SHAPES[shapeName];
    return (
      <G key={index} transform={`translate(${xRatio * width} ${y}) scale(${scale})`}>
        {glowPath && <Path d={glowPath} fill={sun} opacity={0.28} />}
        {solidPath && <Path d={solidPath} fill={layers[layerIndex]} />}
        {lightPath && <Path d={lightPath} fill={sun} />}
      </G>
    );
  });
}

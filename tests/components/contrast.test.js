import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {
  DARK_COLORS,
  LANDSCAPE_PALETTES,
  LIGHT_COLORS,
  OVERLAY_COLORS,
} from '../../components/ui/theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TEXT_TOKENS = ['text', 'textSecondary', 'accentText', 'success', 'danger'];
const SURFACE_TOKENS = [
  'background',
  'surface',
  'surfaceSecondary',
  'accentSurface',
  'successSurface',
  'dangerSurface',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
];

function compositeColor(foreground, background) {
  const top = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') });
}

function calculateContrast(foreground, background) {
  return compositeColor(foreground, background).contrast(background);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (scheme, colors) => {
  it.each(TOKEN_PAIRS)('give %s on %s a contrast of 4.5', (text, surface) => {
    expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'surface', 'surfaceSecondary'])(
    'give accent graphics on %s a contrast of 3',
    (surface) => {
      expect(calculateContrast(colors.accent, colors[surface])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});

describe.each(Object.entries(LANDSCAPE_PALETTES))('the %s landscape', (name, { sky, layers }) => {
  it.each([
    ['textSecondary', 'upper sky', sky[0]],
    ['textSecondary', 'middle sky', sky[1]],
    ['textSecondary', 'second layer', layers[1]],
    ['accentText', 'upper sky', sky[0]],
    ['accentText', 'third layer', layers[2]],
  ])('gives %s on its %s a contrast of 4.5', (token, area, color) => {
    expect(calculateContrast(OVERLAY_COLORS[token], color)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

import { Platform } from 'react-native';

// iOS finds an embedded font by its PostScript name, and Android by its file name.
export const FONTS = {
  serif: Platform.select({ ios: 'Newsreader-Medium', default: 'Newsreader_500Medium' }),
  regular: Platform.select({ ios: 'Figtree-Regular', default: 'Figtree_400Regular' }),
  semibold: Platform.select({ ios: 'Figtree-SemiBold', default: 'Figtree_600SemiBold' }),
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serif, fontSize: 38, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 35, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
};

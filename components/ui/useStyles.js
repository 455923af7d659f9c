import { StyleSheet } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';

// Maps a palette, then a `buildStyles` function, to the style sheet that their components share.
const styleSheetsByColors = new Map();

function getStyleSheet(colors, buildStyles) {
  if (!styleSheetsByColors.has(colors)) styleSheetsByColors.set(colors, new Map());
  const styleSheets = styleSheetsByColors.get(colors);
  if (!styleSheets.has(buildStyles)) {
    styleSheets.set(buildStyles, StyleSheet.create(buildStyles(colors)));
  }
  return styleSheets.get(buildStyles);
}

/** Returns the style sheet that the module-level function `buildStyles(colors)` describes. */
export function useStyles(buildStyles) {
  return getStyleSheet(useAppearance().colors, buildStyles);
}

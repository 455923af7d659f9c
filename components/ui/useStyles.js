import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';

/** Returns the style sheet that the module-level function `buildStyles(colors)` describes. */
export function useStyles(buildStyles) {
  const { colors } = useAppearance();
  return useMemo(() => StyleSheet.create(buildStyles(colors)), [buildStyles, colors]);
}

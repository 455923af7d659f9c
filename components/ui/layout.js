import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

/** `gap` is a key of SPACING. With `isFlexible`, the column fills the free space of its parent. */
export function Column({ gap, isFlexible = false, style, ...props }) {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = 'sm', justify, isWrapping = false, style, ...props }) {
  const layoutStyle = { gap: SPACING[gap], justifyContent: justify };
  return (
    <View style={[styles.row, layoutStyle, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

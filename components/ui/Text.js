import { Text as NativeText, StyleSheet } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { TEXT_STYLES } from './typography';

// Large type scales less than body text, so that one word still fits on a line.
const MAX_FONT_SCALES = { display: 1.3, title: 1.5, heading: 1.7 };

/** `variant` is a key of TEXT_STYLES, and `color` is the name of a colour token. */
export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...props }) {
  const { colors } = useAppearance();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles[variant],
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

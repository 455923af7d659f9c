import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, LandscapeCard, Overline, Text } from '../ui';

const MAX_UNDIMMED_FONT_SCALE = 1.3;

/** A landscape with three lines of text in its sky. Screen readers announce `label` for them all. */
export function HorizonCard({ label, overline, caption, background, children }) {
  // Enlarged text reaches the bright band above the horizon.
  const isDimmed = useWindowDimensions().fontScale > MAX_UNDIMMED_FONT_SCALE;
  return (
    <LandscapeCard
      accessible
      role="group"
      aria-label={label}
      landscape={{ background, horizonRatio: 0.76, isDimmed }}
    >
      <Column gap="xs" style={styles.text}>
        <Overline numberOfLines={1}>{overline}</Overline>
        {children}
        <Text variant="caption">{caption}</Text>
      </Column>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({ text: { paddingBottom: 64 } });

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LandscapeCard, Overline, SPACING } from '../ui';

// The text of a taller card reaches the bright band above the horizon.
const MAX_UNDIMMED_HEIGHT = 220;

/** Up to two lines of content in the sky of the user's landscape. */
export function HeroCard({ overline, children }) {
  const [height, setHeight] = useState(0);
  return (
    <LandscapeCard
      landscape={{ horizonRatio: 0.84, isDimmed: height > MAX_UNDIMMED_HEIGHT }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.card}
    >
      <Overline>{overline}</Overline>
      {children}
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingBottom: 78 } });

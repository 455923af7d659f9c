import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, LandscapeCard, Overline } from '../ui';

const LAND_HEIGHT = 40;
const INITIAL_TEXT_HEIGHT = 120;
const MIN_HORIZON_GAP = 20;
const MAX_HORIZON_GAP = 150;

// The bright band above the horizon grows with the sky, and text must end before it.
function calculateHorizonGap(textHeight) {
  return Math.min(MIN_HORIZON_GAP + textHeight / 3, MAX_HORIZON_GAP);
}

/**
 * A landscape whose horizon stays below `overline` and `children` at any text size. `background`
 * defaults to the user's choice, and the other props go to Card.
 */
export function SkyCard({ overline, background, children, ...cardProps }) {
  const [textHeight, setTextHeight] = useState(INITIAL_TEXT_HEIGHT);
  const paddingBottom = calculateHorizonGap(textHeight) + LAND_HEIGHT;
  const horizonRatio = 1 - LAND_HEIGHT / (textHeight + paddingBottom);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen reports a height of 0.
    if (layout.height > 0) setTextHeight(layout.height);
  }

  return (
    <LandscapeCard
      landscape={{ background, horizonRatio }}
      style={[styles.card, { paddingBottom }]}
      {...cardProps}
    >
      <Column gap="sm" onLayout={handleLayout} style={styles.text}>
        {overline && <Overline>{overline}</Overline>}
        {children}
      </Column>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  text: { paddingHorizontal: 20, paddingTop: 20 },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, LandscapeCard, Overline, Text } from '../ui';

const LAND_HEIGHT = 46;
const INITIAL_TEXT_HEIGHT = 140;
const MIN_HORIZON_GAP = 70;
const MAX_HORIZON_GAP = 130;

// The bright band above the horizon grows with the sky, and text must end before it.
function calculateHorizonGap(textHeight) {
  return Math.min(Math.max(textHeight / 3, MIN_HORIZON_GAP), MAX_HORIZON_GAP);
}

/** Text in the sky of the user's landscape, below the optional `children`. */
export function MessageCard({ overline, title, message, isCentered = false, children }) {
  const [textHeight, setTextHeight] = useState(INITIAL_TEXT_HEIGHT);
  const paddingBottom = calculateHorizonGap(textHeight) + LAND_HEIGHT;
  const horizonRatio = 1 - LAND_HEIGHT / (textHeight + paddingBottom);

  return (
    <LandscapeCard landscape={{ horizonRatio }} style={[styles.card, { paddingBottom }]}>
      <Column
        gap="sm"
        onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
        style={styles.text}
      >
        {children}
        <Overline isCentered={isCentered}>{overline}</Overline>
        <Text variant="title" role="heading" isCentered={isCentered}>
          {title}
        </Text>
        <Text isCentered={isCentered}>{message}</Text>
      </Column>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  text: { paddingHorizontal: 20, paddingTop: 20 },
});

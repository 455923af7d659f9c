import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LandscapeCard, Overline, SPACING, Text } from '../ui';

const LAND_HEIGHT = 46;
const INITIAL_HEIGHT = 240;

/** Text in the sky of the user's landscape, below the optional `children`. */
export function MessageCard({ overline, title, message, isCentered = false, children }) {
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  // The land keeps its height, so that longer text moves the horizon down and never crosses it.
  const horizonRatio = 1 - LAND_HEIGHT / Math.max(height, INITIAL_HEIGHT);
  return (
    <LandscapeCard
      landscape={{ horizonRatio }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.card}
    >
      {children}
      <Overline isCentered={isCentered}>{overline}</Overline>
      <Text variant="title" role="heading" isCentered={isCentered}>
        {title}
      </Text>
      <Text isCentered={isCentered}>{message}</Text>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingBottom: LAND_HEIGHT + 66 } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  LANDSCAPE_PALETTES,
  LandscapeCard,
  MIN_TARGET_SIZE,
  Overline,
  Text,
  Touchable,
  useAppearance,
} from '../../ui';
import { MilestoneNode } from '../MilestoneNode';
import { useDayCountText } from '../useDayCountText';
import { calculateMapLayout, getDepthScale, HORIZON_Y, MAP_HEIGHT } from './geometry';
import { PathDrawing } from './PathDrawing';
import { PositionMarker } from './PositionMarker';

// The size of the card on a 390-point screen, which stands until it has been measured.
const INITIAL_SIZE = { width: 346, height: 456 };

function formatCaption(t, { hasStarted, nextThreshold, currentDayCount }) {
  if (!hasStarted) return t('map.notStarted');
  if (nextThreshold === null) return t('map.complete');
  if (currentDayCount === 0) return t('map.firstMilestone');
  return t('map.remaining', { count: nextThreshold - currentDayCount, threshold: nextThreshold });
}

function MapHeading({ track }) {
  const { t } = useTranslation('journey');
  const formatDayCount = useDayCountText();
  return (
    <Column gap="xs" style={styles.heading}>
      <Overline>{track.title}</Overline>
      <Text variant="display" role="heading">
        {track.startText ?? formatDayCount(track.currentDayCount)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatCaption(t, track)}
      </Text>
    </Column>
  );
}

function MilestoneButton({ node, milestoneState: { threshold, status }, onPress }) {
  const { t } = useTranslation('journey');
  const groundColor = LANDSCAPE_PALETTES[useAppearance().background].layers.at(-1);
  const position = { left: node.x - MIN_TARGET_SIZE / 2, top: node.y - MIN_TARGET_SIZE / 2 };
  return (
    <Touchable
      isSmall
      label={t(`map.nodes.${status}`, { threshold })}
      onPress={() => onPress(threshold)}
      style={[styles.milestoneButton, position]}
    >
      <MilestoneNode
        threshold={threshold}
        status={status}
        size={32 + 8 * getDepthScale(node.y)}
        style={status !== 'reached' && { backgroundColor: groundColor }}
      />
    </Touchable>
  );
}

/** The path of `track` over the user's landscape. `onSelect` receives a pressed threshold. */
export function JourneyMap({ track, milestoneStates, onSelect }) {
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const { nodes, points, marker } = calculateMapLayout({ width, dayCount: track.currentDayCount });
  // The heading grows with the text size, so the horizon is measured from the bottom of the card.
  const horizonRatio = (height - MAP_HEIGHT + HORIZON_Y) / height;

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab reports a size of 0.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <LandscapeCard landscape={{ horizonRatio }} onLayout={handleLayout} style={styles.card}>
      <MapHeading track={track} />
      <View style={styles.map}>
        <PathDrawing width={width} points={points} markerIndex={marker.pointIndex} />
        <PositionMarker {...marker} />
        {nodes.map((node, index) => (
          <MilestoneButton
            key={node.dayCount}
            node={node}
            milestoneState={milestoneStates[index]}
            onPress={onSelect}
          />
        ))}
      </View>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: { paddingHorizontal: 20, paddingTop: 20 },
  map: { height: MAP_HEIGHT },
  milestoneButton: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../ui';
import { buildBandPath, buildLinePath, MAP_HEIGHT } from './geometry';
import { Scenery } from './Scenery';

const ROAD_WIDTH = 40;
const COMPLETED_LINE_WIDTH = 9;

/** The scenery and the path, which is solid up to `markerIndex` and dotted after it. */
export function PathDrawing({ width, points, markerIndex }) {
  const { colors } = useAppearance();
  const edgePoint = { x: 0, y: points[0].y };
  const completedPoints = [edgePoint, ...points.slice(0, markerIndex + 1)];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={MAP_HEIGHT}>
        <Path
          d={buildBandPath([edgePoint, ...points], ROAD_WIDTH)}
          fill={colors.accent}
          opacity={0.13}
        />
        <Path
          d={buildLinePath(points.slice(markerIndex))}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.5 7"
        />
        <Path d={buildBandPath(completedPoints, COMPLETED_LINE_WIDTH)} fill={colors.accent} />
        <Scenery width={width} />
      </Svg>
    </View>
  );
}

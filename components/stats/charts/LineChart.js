import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildCirclePath, useAppearance } from '../../ui';
import { ChartFrame, X_AXIS_HEIGHT, XAxis, Y_AXIS_WIDTH, YAxis } from './chartParts';

const HEIGHT = 124;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - X_AXIS_HEIGHT - 2;
const END_MARKER_RADIUS = 5;

// Horizontal control points keep each curve between the two values that it joins.
function buildCurvePath(points) {
  const segments = points.slice(1).map(({ x, y }, index) => {
    const previousPoint = points[index];
    const middleX = (previousPoint.x + x) / 2;
    return `C${middleX} ${previousPoint.y} ${middleX} ${y} ${x} ${y}`;
  });
  return `M${points[0].x} ${points[0].y}${segments.join('')}`;
}

/**
 * Plots `values` on a `scale` of `{ min, max }`. A null value has no marker, and at least one value
 * must be a number. `color` is a colour token.
 */
export function LineChart({ values, scale: { min, max }, color, axis, summary }) {
  const { colors } = useAppearance();
  const gradientId = useId();
  const getY = (value) => PLOT_BOTTOM - ((value - min) / (max - min)) * (PLOT_BOTTOM - PLOT_TOP);

  function renderContent(width) {
    const right = width - END_MARKER_RADIUS;
    const columnWidth = (right - Y_AXIS_WIDTH) / values.length;
    const points = values.flatMap((value, index) =>
      value === null ? [] : { x: Y_AXIS_WIDTH + (index + 0.5) * columnWidth, y: getY(value) },
    );
    const endPoint = points.at(-1);
    const curvePath = buildCurvePath(points);
    const markerRadius = Math.min(columnWidth / 4, 3.5);
    const markerPath = points.map(({ x, y }) => buildCirclePath(x, y, markerRadius)).join('');
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.26} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <YAxis ticks={[min, (min + max) / 2, max]} getY={getY} right={width} />
        <Path d={`${curvePath}V${PLOT_BOTTOM}H${points[0].x}z`} fill={`url(#${gradientId})`} />
        <Path d={curvePath} fill="none" stroke={colors[color]} strokeWidth={2} />
        <Path d={markerPath} fill={colors[color]} />
        <Circle
          cx={endPoint.x}
          cy={endPoint.y}
          r={END_MARKER_RADIUS}
          fill={colors.surface}
          stroke={colors[color]}
          strokeWidth={2.5}
        />
        <XAxis axis={axis} left={Y_AXIS_WIDTH} right={right} bottom={HEIGHT} />
      </>
    );
  }

  return <ChartFrame summary={summary} height={HEIGHT} renderContent={renderContent} />;
}

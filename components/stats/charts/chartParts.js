import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { FONTS, useAppearance } from '../../ui';

export const X_AXIS_HEIGHT = 24;
export const Y_AXIS_WIDTH = 26;
const LABEL_FONT_SIZE = 12;
// Labels of adjacent columns overlap beyond this scale.
const MAX_LABEL_FONT_SCALE = 1.25;

/**
 * An SVG as wide as its parent, drawn by `renderContent(width)`. Screen readers announce `summary`.
 * A chart without data has no `summary`, and they skip it.
 */
export function ChartFrame({ summary, height, renderContent }) {
  const [width, setWidth] = useState(0);
  const accessibilityProps = summary && { accessible: true, role: 'img', 'aria-label': summary };
  return (
    <View
      {...accessibilityProps}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height}>
          {renderContent(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel({ textAnchor = 'middle', isStrong = false, ...props }) {
  const { colors } = useAppearance();
  const { fontScale } = useWindowDimensions();
  return (
    <SvgText
      fill={isStrong ? colors.text : colors.textSecondary}
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={LABEL_FONT_SIZE * Math.min(fontScale, MAX_LABEL_FONT_SCALE)}
      textAnchor={textAnchor}
      {...props}
    />
  );
}

/** `axis` is `{ columnLabels }` to label each column, or `{ startLabel, endLabel }`. */
export function XAxis({ axis, left = 0, right, bottom }) {
  const y = bottom - 4;
  if (axis.columnLabels) {
    const columnWidth = (right - left) / axis.columnLabels.length;
    return axis.columnLabels.map((label, index) => (
      <ChartLabel key={index} x={left + (index + 0.5) * columnWidth} y={y}>
        {label}
      </ChartLabel>
    ));
  }
  return (
    <>
      <ChartLabel x={left} y={y} textAnchor="start">
        {axis.startLabel}
      </ChartLabel>
      <ChartLabel x={right} y={y} textAnchor="end">
        {axis.endLabel}
      </ChartLabel>
    </>
  );
}

export function YAxis({ ticks, getY, right }) {
  const { colors } = useAppearance();
  return ticks.map((tick) => (
    <G key={tick}>
      <ChartLabel x={0} y={getY(tick) + 4} textAnchor="start">
        {String(tick)}
      </ChartLabel>
      <Line x1={Y_AXIS_WIDTH} x2={right} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
    </G>
  ));
}

import { G, Rect } from 'react-native-svg';
import { useAppearance } from '../../ui';
import { ChartFrame, ChartLabel, X_AXIS_HEIGHT, XAxis, Y_AXIS_WIDTH, YAxis } from './chartParts';

const HEIGHT = 124;
const PLOT_TOP = 20;
const PLOT_BOTTOM = HEIGHT - X_AXIS_HEIGHT;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 30;
// With more columns than this, a y-axis replaces the value above each bar.
const MAX_LABELLED_COLUMN_COUNT = 14;

function getBarColor({ value, isHighlighted }) {
  if (value === 0) return 'border';
  return isHighlighted ? 'accent' : 'primary';
}

/** `columns` is a list of `{ value, isHighlighted, isFaded? }` with integer values. */
export function ColumnChart({ columns, axis, summary }) {
  const { colors } = useAppearance();
  const hasYAxis = columns.length > MAX_LABELLED_COLUMN_COUNT;
  const left = hasYAxis ? Y_AXIS_WIDTH : 0;
  const maxValue = Math.max(1, ...columns.map((column) => column.value));
  const middleTick = Math.ceil(maxValue / 2);
  const maxTick = hasYAxis ? 2 * middleTick : maxValue;
  const getY = (value) => PLOT_BOTTOM - (value / maxTick) * (PLOT_BOTTOM - PLOT_TOP);

  function renderContent(width) {
    const columnWidth = (width - left) / columns.length;
    const barWidth = Math.min(columnWidth * 0.74, MAX_BAR_WIDTH);
    return (
      <>
        {hasYAxis && <YAxis ticks={[0, middleTick, maxTick]} getY={getY} right={width} />}
        {columns.map((column, index) => {
          const centerX = left + (index + 0.5) * columnWidth;
          const top = Math.min(getY(column.value), PLOT_BOTTOM - MIN_BAR_HEIGHT);
          return (
            <G key={index}>
              <Rect
                x={centerX - barWidth / 2}
                y={top}
                width={barWidth}
                height={PLOT_BOTTOM - top}
                rx={Math.min(barWidth / 3, (PLOT_BOTTOM - top) / 2, 7)}
                fill={colors[getBarColor(column)]}
                opacity={column.isFaded ? 0.45 : 1}
              />
              {!hasYAxis && column.value > 0 && (
                <ChartLabel x={centerX} y={top - 6} isStrong={column.isHighlighted}>
                  {String(column.value)}
                </ChartLabel>
              )}
            </G>
          );
        })}
        <XAxis axis={axis} left={left} right={width} bottom={HEIGHT} />
      </>
    );
  }

  return <ChartFrame summary={summary} height={HEIGHT} renderContent={renderContent} />;
}

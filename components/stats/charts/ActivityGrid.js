import { Path } from 'react-native-svg';
import { buildCirclePath, useAppearance } from '../../ui';
import { ChartFrame, X_AXIS_HEIGHT, XAxis } from './chartParts';

const LAYOUTS = [
  { maxDayCount: 7, columnCount: 7, rowHeight: 34 },
  { maxDayCount: 30, columnCount: 10, rowHeight: 28 },
  { maxDayCount: 90, columnCount: 15, rowHeight: 20 },
  { maxDayCount: Infinity, columnCount: 20, rowHeight: 15 },
];

/** One dot for each of `days`, in reading order. It is filled when the day `isActive`. */
export function ActivityGrid({ days, axis, summary }) {
  const { colors } = useAppearance();
  const { columnCount, rowHeight } = LAYOUTS.find((layout) => days.length <= layout.maxDayCount);
  const height = Math.ceil(days.length / columnCount) * rowHeight + X_AXIS_HEIGHT;

  function renderContent(width) {
    const columnWidth = width / columnCount;
    const radius = Math.min(columnWidth, rowHeight) * 0.37;

    function buildDotPath(index) {
      const x = ((index % columnCount) + 0.5) * columnWidth;
      const y = (Math.floor(index / columnCount) + 0.5) * rowHeight;
      return buildCirclePath(x, y, radius);
    }

    const joinDotPaths = (isActive) =>
      days.map((day, index) => (day.isActive === isActive ? buildDotPath(index) : '')).join('');
    return (
      <>
        <Path d={joinDotPaths(true)} fill={colors.accent} />
        <Path d={joinDotPaths(false)} fill="none" stroke={colors.textSecondary} opacity={0.5} />
        <XAxis axis={axis} right={width} bottom={height} />
      </>
    );
  }

  return <ChartFrame summary={summary} height={height} renderContent={renderContent} />;
}

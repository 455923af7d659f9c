import { HOURS_PER_DAY } from '@leeward/domain/riskWindows';
import { Rect } from 'react-native-svg';
import { useFormatters } from '../../common/useFormatters';
import { useAppearance } from '../../ui';
import { ChartFrame, ChartLabel } from './chartParts';

const HEIGHT = 70;
const CELL_TOP = 5;
const CELL_HEIGHT = 38;
const CELL_GAP = 3;
const OUTLINE_WIDTH = 2;
const LABELLED_HOURS = [0, 6, 12, 18];
const EMPTY_COUNTS = Array(HOURS_PER_DAY).fill(0);

function splitAtMidnight({ startHour, endHour }) {
  if (startHour < endHour) return [{ startHour, endHour }];
  const eveningPart = { startHour, endHour: HOURS_PER_DAY };
  return endHour === 0 ? [eveningPart] : [eveningPart, { startHour: 0, endHour }];
}

/** Shades each hour by its count and outlines `windows`. Without props it is an empty scale. */
export function HourHeatMap({ hourlyEventCounts = EMPTY_COUNTS, windows = [], summary }) {
  const { colors } = useAppearance();
  const { formatHour } = useFormatters();
  const maxCount = Math.max(1, ...hourlyEventCounts);

  function renderContent(width) {
    const hourWidth = (width - OUTLINE_WIDTH) / HOURS_PER_DAY;
    const getX = (hour) => OUTLINE_WIDTH / 2 + hour * hourWidth;
    return (
      <>
        {hourlyEventCounts.map((count, hour) => (
          <Rect
            key={hour}
            x={getX(hour) + CELL_GAP / 2}
            y={CELL_TOP}
            width={hourWidth - CELL_GAP}
            height={CELL_HEIGHT}
            rx={4}
            fill={colors.primary}
            opacity={0.08 + 0.92 * (count / maxCount)}
          />
        ))}
        {windows.flatMap(splitAtMidnight).map(({ startHour, endHour }) => (
          <Rect
            key={startHour}
            x={getX(startHour)}
            y={OUTLINE_WIDTH / 2}
            width={(endHour - startHour) * hourWidth}
            height={CELL_HEIGHT + 2 * CELL_TOP - OUTLINE_WIDTH}
            rx={6}
            fill="none"
            stroke={colors.accent}
            strokeWidth={OUTLINE_WIDTH}
          />
        ))}
        {LABELLED_HOURS.map((hour) => (
          <ChartLabel key={hour} x={getX(hour)} y={HEIGHT - 4} textAnchor="start">
            {formatHour(hour)}
          </ChartLabel>
        ))}
      </>
    );
  }

  return <ChartFrame summary={summary} height={HEIGHT} renderContent={renderContent} />;
}

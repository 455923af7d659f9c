import { getCycleSec } from '@leeward/domain/breathingPattern';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../ui';

const WIDTH = 300;
const HEIGHT = 72;
const TOP_Y = 3;
const BASE_Y = HEIGHT - 3;

/** One breath as a curve that rises, stays level for the hold, and falls. */
export function PaceChart({ pace }) {
  const { colors } = useAppearance();
  const widthPerSec = WIDTH / getCycleSec(pace);
  const holdX = pace.inhaleSec * widthPerSec;
  const exhaleX = holdX + pace.holdSec * widthPerSec;
  const inhaleMidX = holdX / 2;
  const exhaleMidX = (exhaleX + WIDTH) / 2;
  const curvePath = [
    `M0 ${BASE_Y}`,
    `C${inhaleMidX} ${BASE_Y} ${inhaleMidX} ${TOP_Y} ${holdX} ${TOP_Y}`,
    `H${exhaleX}`,
    `C${exhaleMidX} ${TOP_Y} ${exhaleMidX} ${BASE_Y} ${WIDTH} ${BASE_Y}`,
  ].join('');

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={curvePath} fill={colors.accentSurface} stroke={colors.accent} strokeWidth={2.5} />
      <Path
        d={`M${holdX} ${TOP_Y}V${BASE_Y}M${exhaleX} ${TOP_Y}V${BASE_Y}`}
        stroke={colors.accent}
        strokeDasharray="2 4"
      />
    </Svg>
  );
}

import Svg, { Circle, Path } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';

const MOUTH_PATHS = {
  1: 'M14 32q8-11 16 0',
  2: 'M15 30q7-5 14 0',
  3: 'M15 28h14',
  4: 'M15 27q7 6 14 0',
  5: 'M13 25q9 13 18 0',
};

/** A face from 1 (very low) to 5 (very good). `color` is a colour token. */
export function FaceIcon({ level, size = 32, color = 'text' }) {
  const { colors } = useAppearance();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 44 44"
      fill="none"
      stroke={colors[color]}
      strokeWidth={2.2}
      strokeLinecap="round"
    >
      <Circle cx={22} cy={22} r={20} />
      <Path d={`M16 16v3M28 16v3${MOUTH_PATHS[level]}`} />
    </Svg>
  );
}

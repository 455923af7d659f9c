import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';
import { BRAND_MARK_PATHS } from './brandMarkPaths';

export function BrandMark({ size = 32 }) {
  const { colors } = useAppearance();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={BRAND_MARK_PATHS.mainsail} fill={colors.accent} />
      <Path d={BRAND_MARK_PATHS.foresail} fill={colors.text} />
      <Path
        d={BRAND_MARK_PATHS.water}
        fill="none"
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

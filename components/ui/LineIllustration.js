import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';

/** A two-colour drawing on a tile. `drawing` is `{ inkPath, accentPath }` on a 64 × 64 grid. */
export function LineIllustration({ drawing, size = 64, style }) {
  const { colors } = useAppearance();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colors.surfaceSecondary,
  };
  return (
    <View aria-hidden style={[tileStyle, style]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeWidth={size > 100 ? 1.5 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={drawing.inkPath} stroke={colors.text} />
        <Path d={drawing.accentPath} stroke={colors.accent} />
      </Svg>
    </View>
  );
}

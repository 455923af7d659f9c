import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { SPHERE_GRADIENT_COLORS } from './theme';

/** The lit disc at the centre of the breathing circle and the Home card. */
export function Sphere({ size, style }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={style}>
      <Defs>
        <RadialGradient id={gradientId} cx="38%" cy="30%" fx="38%" fy="30%" r="75%">
          <Stop offset={0} stopColor={SPHERE_GRADIENT_COLORS[0]} />
          <Stop offset={1} stopColor={SPHERE_GRADIENT_COLORS[1]} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

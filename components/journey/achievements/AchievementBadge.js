import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, useAppearance } from '../../ui';
import { ACHIEVEMENT_ICONS } from './achievementIcons';

const RING_RADIUS = 28;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SCALLOP_COUNT = 16;

function buildScallopedPath() {
  const points = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
    return `${(29 * Math.cos(angle)).toFixed(2)} ${(29 * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('A8 8 0 0 1 ')}z`;
}

const SCALLOPED_PATH = buildScallopedPath();

function UnlockedShape() {
  const { colors } = useAppearance();
  return (
    <>
      <Path
        d={SCALLOPED_PATH}
        fill={colors.accentSurface}
        stroke={colors.accent}
        strokeWidth={1.4}
      />
      <Circle r={22.5} fill="none" stroke={colors.accent} strokeWidth={0.8} opacity={0.6} />
    </>
  );
}

function ProgressShape({ ratio }) {
  const { colors } = useAppearance();
  return (
    <>
      <Circle r={23.5} fill={colors.surfaceSecondary} />
      <Circle r={RING_RADIUS} fill="none" stroke={colors.border} strokeWidth={2.5} />
      {ratio > 0 && (
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={`${RING_LENGTH * ratio} ${RING_LENGTH}`}
          transform="rotate(-90)"
        />
      )}
    </>
  );
}

export function AchievementBadge({ achievement, size = 64 }) {
  const { code, count, targetCount, isUnlocked } = achievement;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-32 -32 64 64" style={StyleSheet.absoluteFill}>
        {isUnlocked ? <UnlockedShape /> : <ProgressShape ratio={count / targetCount} />}
      </Svg>
      <Icon
        name={ACHIEVEMENT_ICONS[code]}
        size={Math.round(size * 0.34)}
        color={isUnlocked ? 'accentText' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  Column,
  CONTROL_HEIGHT,
  Icon,
  LandscapeCard,
  Overline,
  RADIUS,
  Row,
  SPACING,
  Sphere,
  Text,
  useAppearance,
  useIsTextEnlarged,
  useStyles,
} from '../ui';
import { useIsNarrowWindow } from './useIsNarrowWindow';

// Text that is taller than this reaches the bright band above the horizon.
const MAX_UNDIMMED_TEXT_HEIGHT = 112;

function Emblem({ icon, size }) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Circle cx={50} cy={50} r={48} stroke={colors.border} strokeWidth={1.5} />
        <Path
          d="M50 2a48 48 0 0 1 34 82"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle cx={50} cy={50} r={40} fill={colors.surface} />
      </Svg>
      <View style={styles.emblemLayer}>
        <Sphere size={size * 0.6} />
      </View>
      <View style={styles.emblemLayer}>
        <Icon name={icon} size={size * 0.24} color="onPrimary" />
      </View>
    </View>
  );
}

function ActionLabel({ label }) {
  const styles = useStyles(buildStyles);
  return (
    <Row justify="center" style={styles.action}>
      <Text variant="bodyStrong" color="onPrimary" isCentered>
        {label}
      </Text>
      <Icon name="arrow-right" size={18} color="onPrimary" />
    </Row>
  );
}

/** The main action of Home. The whole card is one button, so that an imprecise tap still opens it. */
export function HeroCard({ overline, title, icon, actionLabel, onPress }) {
  const styles = useStyles(buildStyles);
  const isTextEnlarged = useIsTextEnlarged();
  const [isDimmed, setIsDimmed] = useState(false);
  const isNarrow = useIsNarrowWindow();

  function handleTextLayout(event) {
    setIsDimmed(event.nativeEvent.layout.height > MAX_UNDIMMED_TEXT_HEIGHT);
  }

  return (
    <LandscapeCard
      label={actionLabel}
      landscape={{ horizonRatio: 0.62, hasSun: false, isDimmed }}
      onPress={onPress}
    >
      <Row style={styles.introduction}>
        <Column gap="xs" isFlexible onLayout={handleTextLayout}>
          <Overline>{overline}</Overline>
          <Text variant="title" style={isNarrow && styles.narrowTitle}>
            {title}
          </Text>
        </Column>
        {!isTextEnlarged && <Emblem icon={icon} size={isNarrow ? 80 : 106} />}
      </Row>
      <ActionLabel label={actionLabel} />
    </LandscapeCard>
  );
}

const buildStyles = (colors) => ({
  introduction: { alignItems: 'flex-start', minHeight: 136, paddingBottom: SPACING.lg },
  narrowTitle: { fontSize: 26, lineHeight: 31 },
  emblemLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  action: {
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
});

import { useWindowDimensions, View } from 'react-native';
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
  useStyles,
} from '../ui';

const MAX_UNDIMMED_FONT_SCALE = 1.3;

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
  const { width, fontScale } = useWindowDimensions();
  // Enlarged text needs the full width, and reaches the bright band above the horizon.
  const isTextEnlarged = fontScale > MAX_UNDIMMED_FONT_SCALE;
  return (
    <LandscapeCard
      label={actionLabel}
      landscape={{ horizonRatio: 0.65, hasSun: false, isDimmed: isTextEnlarged }}
      onPress={onPress}
    >
      <Row style={styles.introduction}>
        <Column gap="xs" isFlexible>
          <Overline>{overline}</Overline>
          <Text variant="title">{title}</Text>
        </Column>
        {!isTextEnlarged && <Emblem icon={icon} size={width < 360 ? 68 : 106} />}
      </Row>
      <ActionLabel label={actionLabel} />
    </LandscapeCard>
  );
}

const buildStyles = (colors) => ({
  introduction: { alignItems: 'flex-start', minHeight: 136, paddingBottom: SPACING.lg },
  emblemLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  action: {
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
});

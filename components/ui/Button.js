import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

const CONTENT_COLORS = { primary: 'onPrimary', secondary: 'text', plain: 'text', danger: 'danger' };

/** `variant` is "primary", "secondary", "plain" or "danger". */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppearance();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered style={isCompact && styles.compactLabel}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

/** A round button that shows only `icon`. Screen readers announce `label`. */
export function IconButton({ icon, isPrimary = false, style, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable isSmall style={[styles.iconButton, isPrimary && styles.primary, style]} {...props}>
      <Icon name={icon} color={isPrimary ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const buildStyles = (colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.tile },
  compactLabel: { fontSize: 14, lineHeight: 20 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: MIN_TARGET_SIZE },
  danger: { backgroundColor: colors.dangerSurface },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceSecondary,
  },
});

import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

/** `role` is "checkbox", "radio" for a single choice, or "button" with no `isSelected`. */
export function Chip({ label, icon, isSelected, role = 'checkbox', style, ...props }) {
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      isSmall
      label={label}
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {iconName && <Icon name={iconName} size={15} color={color} />}
      <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const buildStyles = (colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontSize: 15 },
});

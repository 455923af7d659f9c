import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

/** `options` is a list of `{ value, label, icon?, hint? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            isSmall
            key={option.value}
            label={option.label}
            role="radio"
            accessibilityHint={option.hint}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={12} color="textSecondary" />}
            <Text variant={isSelected ? 'bodyStrong' : 'body'} isCentered style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceSecondary,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.border },
  label: { fontSize: 14 },
});

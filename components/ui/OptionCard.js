import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';
import { useStyles } from './useStyles';

/** One answer to a question. `leading` is usually a LineIllustration. */
export function OptionCard({ title, description, leading, isSelected, role = 'radio', onPress }) {
  const styles = useStyles(buildStyles);
  return (
    <Card
      label={description ? `${title}, ${description}` : title}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading}
      <Column gap="xs" isFlexible>
        <Text variant="heading">{title}</Text>
        {description && (
          <Text color="textSecondary" style={styles.description}>
            {description}
          </Text>
        )}
      </Column>
      <View style={styles.indicator}>{isSelected && <Icon name="check-circle" size={22} />}</View>
    </Card>
  );
}

const buildStyles = (colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  description: { fontSize: 14, lineHeight: 19 },
  indicator: { width: 22 },
});

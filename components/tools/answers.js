import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, RADIUS, Row, SPACING, Text, useStyles } from '../ui';

/** The field `name` of `entry` under the label of its step, or nothing if it is empty. */
export function Answer({ collection, entry, name, variant = 'body' }) {
  const { t } = useTranslation('tools');
  if (!entry[name]) return null;
  return (
    <Column accessible>
      <Text variant="caption" color="textSecondary">
        {t(`${collection}.steps.${name}.label`)}
      </Text>
      <Text variant={variant}>{entry[name]}</Text>
    </Column>
  );
}

/** Highlights the answer that an entry leads to. */
export function Conclusion({ children }) {
  const styles = useStyles(buildStyles);
  return (
    <Column gap="sm" style={styles.conclusion}>
      {children}
    </Column>
  );
}

/** Joins its children with a vertical line that has a marker beside each. */
export function Timeline({ children }) {
  const styles = useStyles(buildStyles);
  const items = Children.toArray(children);
  return (
    <Column gap="md">
      {items.map((item, index) => (
        <Row key={item.key} gap="md" style={styles.item}>
          {index < items.length - 1 && <View style={styles.line} />}
          <View style={styles.marker} />
          <Column isFlexible>{item}</Column>
        </Row>
      ))}
    </Column>
  );
}

const buildStyles = (colors) => ({
  conclusion: { padding: 14, borderRadius: RADIUS.tile, backgroundColor: colors.successSurface },
  item: { alignItems: 'flex-start' },
  marker: {
    width: 12,
    height: 12,
    marginTop: 3,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  line: {
    position: 'absolute',
    top: 18,
    bottom: -SPACING.md,
    left: 5,
    width: 2,
    backgroundColor: colors.border,
  },
});

import { StyleSheet } from 'react-native';
import { Icon, MIN_TARGET_SIZE, Row, SPACING, Text, Touchable } from '../ui';

/** `link` is an optional `{ text, label, onPress }`, where `label` is its accessible name. */
export function SectionHeading({ title, link }) {
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {link && (
        <Touchable isSmall label={link.label} onPress={link.onPress} style={styles.link}>
          <Text variant="captionStrong" color="textSecondary">
            {link.text}
          </Text>
          <Icon name="chevron-right" size={16} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', marginBottom: -SPACING.sm },
  link: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
});

import { StyleSheet } from 'react-native';
import { Column, ListSection, SPACING, Text } from '../ui';
import { ItemRow } from './ItemRow';

/** A titled list, or nothing when `items` is empty. `reasonsById` is optional. */
export function ItemSection({ title, items, reasonsById = {} }) {
  if (items.length === 0) return null;
  return (
    <Column gap="xs" style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <ListSection>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} reason={reasonsById[item.id]} />
        ))}
      </ListSection>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });

import { StyleSheet } from 'react-native';
import { Card, Overline, SPACING } from '../ui';
import { ItemRow } from './ItemRow';

export function RelatedCard({ title, item }) {
  return (
    <Card style={styles.card}>
      <Overline role="heading">{title}</Overline>
      <ItemRow item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: SPACING.sm } });

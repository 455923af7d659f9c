import { StyleSheet } from 'react-native';
import { Card, Row, SPACING, useIsTextEnlarged } from '../ui';

export function Grid({ children }) {
  return (
    <Row gap="md" isWrapping style={styles.grid}>
      {children}
    </Row>
  );
}

/** A card that takes half the width of a Grid, or all of it with enlarged text. */
export function GridCard(props) {
  const flexBasis = useIsTextEnlarged() ? '100%' : '40%';
  return <Card style={[styles.card, { flexBasis }]} {...props} />;
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
});

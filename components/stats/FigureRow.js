import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';

/** Large figures side by side. `figures` is a list of `{ label, valueText }`. */
export function FigureRow({ figures }) {
  return (
    <Row gap="md" isWrapping>
      {figures.map(({ label, valueText }) => (
        <Column key={label} accessible style={styles.figure}>
          <Text variant="display">{valueText}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });

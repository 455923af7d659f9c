import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';
import { NumberBadge } from './NumberBadge';

export function StepList({ steps }) {
  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Row key={step} gap="md" style={styles.step}>
          <NumberBadge number={index + 1} />
          <Text style={styles.text}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, text: { marginTop: 1 } });

import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row, SPACING, Text } from '../ui';

export function SetupSteps({ steps }) {
  return (
    <Column>
      {steps.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Divider />}
          <Row accessible gap="md" style={styles.step}>
            <Text variant="title" color="accentText" isCentered style={styles.number}>
              {index + 1}
            </Text>
            <Text>{step}</Text>
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACING.md },
  number: { minWidth: 28, flexShrink: 0 },
});

import { View } from 'react-native';
import { Column, RADIUS, Row, Text, useStyles } from '../ui';

export function StepList({ steps }) {
  const styles = useStyles(buildStyles);
  return (
    <Column gap="md">
      {steps.map((step, index) => (
        <Row key={step} gap="md" style={styles.step}>
          <View aria-hidden style={styles.number}>
            <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const buildStyles = (colors) => ({
  step: { alignItems: 'flex-start' },
  text: { marginTop: 2 },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentSurface,
  },
});

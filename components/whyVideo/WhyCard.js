import { StyleSheet } from 'react-native';
import { LandscapeCard, Overline, SPACING, Text } from '../ui';

export function WhyCard({ overline, title }) {
  return (
    <LandscapeCard landscape={{ horizonRatio: 0.83 }} style={styles.card}>
      <Overline>{overline}</Overline>
      <Text variant="title" role="heading">
        {title}
      </Text>
    </LandscapeCard>
  );
}

// The bottom padding keeps the text above the horizon at any text size.
const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingBottom: 110 } });

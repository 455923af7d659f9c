import { StyleSheet } from 'react-native';
import { Column, SPACING, Text, useIsTallWindow } from '../ui';

export function ExerciseHeading({ title, subtitle, isCentered = false }) {
  const isTall = useIsTallWindow();
  return (
    <Column gap="sm" style={isTall && styles.tallHeading}>
      <Text variant={isTall ? 'display' : 'title'} role="heading" isCentered={isCentered}>
        {title}
      </Text>
      <Text
        color="textSecondary"
        isCentered={isCentered}
        style={[isTall && styles.tallSubtitle, isCentered && styles.changingSubtitle]}
      >
        {subtitle}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tallHeading: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
  tallSubtitle: { fontSize: 17, lineHeight: 24 },
  // Reserves two lines, so that the content below stays still when the guidance changes.
  changingSubtitle: { minHeight: 48, paddingHorizontal: SPACING.lg },
});

import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SPACING } from '../../ui';

/** A scrolling line above the composer. Each of `suggestions` is `{ label, icon?, onPress }`. */
export function SuggestionChips({ suggestions }) {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion.label} role="button" {...suggestion} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

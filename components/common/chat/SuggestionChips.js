import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SPACING } from '../../ui';

/** One scrolling line of controls above the composer. */
export function SuggestionRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Each of `suggestions` is `{ label, icon?, onPress }`. */
export function SuggestionChips({ suggestions }) {
  if (suggestions.length === 0) return null;
  return (
    <SuggestionRow>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion.label} role="button" {...suggestion} />
      ))}
    </SuggestionRow>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

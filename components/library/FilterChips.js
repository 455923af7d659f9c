import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Row, SPACING } from '../ui';

const FILTERS = ['forYou', 'anxiety', 'cravings', 'exercises', 'saved'];

export function FilterChips({ value, onChange }) {
  const { t } = useTranslation('library', { keyPrefix: 'filters' });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={t('label')} style={styles.chips}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={t(filter)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  chips: { paddingHorizontal: SPACING.screen },
});

import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../ui';

const FILTERS = ['forYou', 'anxiety', 'cravings', 'exercises', 'saved'];
const FILTER_ICONS = { exercises: 'play', saved: 'bookmark' };

export function FilterChips({ value, onChange }) {
  const { t } = useTranslation('library', { keyPrefix: 'filters' });
  return (
    <Row isWrapping role="radiogroup" aria-label={t('label')}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(filter)}
          icon={FILTER_ICONS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </Row>
  );
}

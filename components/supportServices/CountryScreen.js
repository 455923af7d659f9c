import { getEmergencyNumber, REGION_CODES } from '@leeward/domain/emergencyNumbers';
import { normalizeSearchText } from '@leeward/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../stores/recordHooks';
import { useSupportRegion } from '../common/useSupportRegion';
import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  ListSection,
  Screen,
  StackHeader,
  TextField,
} from '../ui';
import { GLOBE_DRAWING } from './drawings';

function searchCountries(t, query) {
  const searchText = normalizeSearchText(query);
  // Hermes creates a native collator for each call of localeCompare.
  const collator = new Intl.Collator();
  return REGION_CODES.map((regionCode) => ({
    regionCode,
    name: t(`countries.${regionCode}`),
    aliases: t(`countryAliases.${regionCode}`, { defaultValue: '' }),
  }))
    .filter(({ name, aliases }) => normalizeSearchText(`${name} ${aliases}`).includes(searchText))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export function CountryScreen({ navigation }) {
  const { t } = useTranslation('supportServices');
  const { updatePreferences } = useRecordActions();
  const selectedCode = useSupportRegion().regionCode;
  const [query, setQuery] = useState('');
  const countries = searchCountries(t, query);

  function selectCountry(regionCode) {
    updatePreferences({ regionCode });
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={t('country.title')} />}>
      <TextField
        label={t('country.search')}
        placeholder={t('country.search')}
        isLabelHidden
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <ListSection>
        {countries.map(({ regionCode, name }) => (
          <ListRow
            key={regionCode}
            title={name}
            subtitle={t('crisisCard.emergency', { number: getEmergencyNumber(regionCode) })}
            role="radio"
            aria-checked={regionCode === selectedCode}
            trailing={regionCode === selectedCode && <Icon name="check-circle" />}
            onPress={() => selectCountry(regionCode)}
          />
        ))}
      </ListSection>
      {countries.length === 0 && (
        <EmptyState
          drawing={GLOBE_DRAWING}
          title={t('country.emptyTitle')}
          message={t('country.emptyMessage')}
        >
          <Button label={t('own.title')} onPress={() => navigation.replace('Helplines')} />
        </EmptyState>
      )}
    </Screen>
  );
}

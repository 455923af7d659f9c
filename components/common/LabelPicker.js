import { MAX_LABEL_LENGTH, MAX_LIST_ITEM_COUNT } from '@leeward/domain/limits';
import { PRESET_IDS } from '@leeward/domain/options';
import { normalizeSearchText } from '@leeward/domain/searchText';
import { toStorableText } from '@leeward/domain/storableText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../stores/deviceHooks';
import { Button, Chip, Row, Sheet, TextField } from '../ui';
import { useOptionLabel } from './useOptionLabel';

function CustomLabelForm({ onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function handleSubmit() {
    const label = toStorableText(text);
    if (label) onSubmit(label);
    else setError(t('validation.required'));
  }

  return (
    <>
      <TextField
        label={t('labelPicker.field')}
        value={text}
        error={error}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('add')} onPress={handleSubmit} />
    </>
  );
}

/**
 * Chips for choosing any number of `options`, which default to the presets of `kind`. With
 * `allowsCustom`, the user can add an entry in their own words.
 */
export function LabelPicker({
  kind,
  options = PRESET_IDS[kind],
  values,
  allowsCustom = false,
  onChange,
}) {
  const { t } = useTranslation();
  const getOptionLabel = useOptionLabel();
  const showToast = useToast();
  const [isFormOpen, setIsFormOpen] = useState(false);
  // A custom entry keeps its chip after it is deselected, so that a stray tap does not lose it.
  const [customOptions, setCustomOptions] = useState(allowsCustom ? values : []);
  const allOptions = [...new Set([...options, ...customOptions])];

  function selectValue(value) {
    if (values.length >= MAX_LIST_ITEM_COUNT)
      showToast(t('labelPicker.full', { count: MAX_LIST_ITEM_COUNT }));
    else if (!values.includes(value)) onChange([...values, value]);
  }

  function toggleValue(value) {
    if (values.includes(value)) onChange(values.filter((other) => other !== value));
    else selectValue(value);
  }

  function addCustomValue(text) {
    const hasSameLabel = (option) =>
      normalizeSearchText(getOptionLabel(kind, option)) === normalizeSearchText(text);
    const value = allOptions.find(hasSameLabel) ?? text;
    setCustomOptions([...customOptions, value]);
    selectValue(value);
    setIsFormOpen(false);
  }

  return (
    <Row isWrapping>
      {allOptions.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(kind, option)}
          isSelected={values.includes(option)}
          onPress={() => toggleValue(option)}
        />
      ))}
      {allowsCustom && (
        <Chip
          role="button"
          icon="plus"
          label={t('labelPicker.add')}
          onPress={() => setIsFormOpen(true)}
        />
      )}
      <Sheet
        title={t('labelPicker.add')}
        isOpen={isFormOpen}
        isForm
        onClose={() => setIsFormOpen(false)}
      >
        <CustomLabelForm onSubmit={addCustomValue} />
      </Sheet>
    </Row>
  );
}

import { PRESET_IDS } from '@leeward/domain/options';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns `getOptionLabel(kind, value)`, where `kind` is a key of PRESET_IDS. A preset id is
 * translated, and the user's own text is returned unchanged.
 */
export function useOptionLabel() {
  const { t } = useTranslation('options');
  return useCallback(
    (kind, value) => (PRESET_IDS[kind].includes(value) ? t(`${kind}.${value}`) : value),
    [t],
  );
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns `getErrorText(error)`, which maps `error.code` to user text: `errors.<code>` in
 * `namespace`, then in the common namespace, then a general message.
 */
export function useErrorText(namespace) {
  const { t } = useTranslation(namespace);
  return useCallback(
    (error) => t([`errors.${error.code}`, `common:errors.${error.code}`, 'common:errors.unknown']),
    [t],
  );
}

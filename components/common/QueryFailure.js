import { useTranslation } from 'react-i18next';
import { Button, DRAWINGS, EmptyState } from '../ui';
import { useErrorText } from './useErrorText';

/** The error state of a react-query `query`. `namespace` holds the feature's own error texts. */
export function QueryFailure({ title, query, namespace }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText(namespace);
  return (
    <EmptyState drawing={DRAWINGS.cloud} title={title} message={getErrorText(query.error)}>
      <Button label={t('retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

import { useTranslation } from 'react-i18next';
import { useErrorText } from '../common/useErrorText';
import { Button, DRAWINGS, EmptyState } from '../ui';

export function QueryFailure({ title, query }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText('aiChat');
  return (
    <EmptyState drawing={DRAWINGS.cloud} title={title} message={getErrorText(query.error)}>
      <Button label={t('retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

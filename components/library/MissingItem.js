import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, StackHeader } from '../ui';
import { EMPTY_STATE_DRAWINGS } from './drawings';

export function MissingItem() {
  const { t } = useTranslation('library', { keyPrefix: 'missing' });
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState drawing={EMPTY_STATE_DRAWINGS.book} title={t('title')} message={t('message')}>
        <Button label={t('open')} onPress={() => navigation.popTo('Library')} />
      </EmptyState>
    </Screen>
  );
}

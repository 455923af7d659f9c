import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { exportData } from '../../stores/account/exportData';
import { useAccount } from '../../stores/account/useAccount';
import { ScreenIntroduction } from '../common/ScreenIntroduction';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { useErrorText } from '../common/useErrorText';
import { Banner, Button, InlineError, ListRow, ListSection, Screen, StackHeader } from '../ui';
import { ACCOUNT_DRAWINGS } from './drawings';

function ExportContents({ isSignedIn }) {
  const { t } = useTranslation('account');
  return (
    <ListSection title={t('export.contentsTitle')}>
      <ListRow icon="activity" title={t('export.historyTitle')} subtitle={t('export.history')} />
      <ListRow icon="map" title={t('export.plansTitle')} subtitle={t('export.plans')} />
      {isSignedIn && (
        <ListRow icon="cloud" title={t('export.accountTitle')} subtitle={t('export.account')} />
      )}
    </ListSection>
  );
}

export function ExportDataScreen() {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText('account');
  const stores = useStores();
  const { isSignedIn } = useAccount();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (options) => exportData(stores, options),
  });

  const footer = (
    <>
      <InlineError message={error && getErrorText(error)} />
      <Button
        label={t(error ? 'common:retry' : 'export.action')}
        icon="share"
        isLoading={isPending}
        onPress={() => mutate({ includesServer: isSignedIn })}
      />
      {error && isSignedIn && (
        <Button
          label={t('export.phoneOnly')}
          variant="plain"
          onPress={() => mutate({ includesServer: false })}
        />
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={t('export.header')} />} footer={footer}>
      <SessionExpiredBanner />
      <ScreenIntroduction
        drawing={ACCOUNT_DRAWINGS.archive}
        title={t('export.title')}
        message={t('export.message')}
      />
      <ExportContents isSignedIn={isSignedIn} />
      <Banner variant="accent" icon="eye" message={t('export.warning')} />
    </Screen>
  );
}

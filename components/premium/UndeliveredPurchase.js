import { useTranslation } from 'react-i18next';
import { useEntitlementRefresh, useHasSession } from '../../stores/premium/billingHooks';
import { SignInPrompt } from '../common/SignInPrompt';
import { Button, DRAWINGS, EmptyState, Screen, StackHeader, useAnnouncement } from '../ui';

/** Replaces the offer while the server has not accepted a paid purchase, so that nobody buys twice. */
export function UndeliveredPurchase() {
  const { t } = useTranslation('premium');
  const { isFetching, refetch } = useEntitlementRefresh();
  const hasSession = useHasSession();
  const content = {
    drawing: DRAWINGS.lighthouse,
    title: t('undelivered.title'),
    message: t('undelivered.message'),
  };
  useAnnouncement(content.title);

  return (
    <Screen header={<StackHeader title={t('name')} />}>
      {hasSession ? (
        <EmptyState {...content}>
          <Button label={t('common:retry')} isLoading={isFetching} onPress={() => refetch()} />
        </EmptyState>
      ) : (
        <SignInPrompt {...content} />
      )}
    </Screen>
  );
}

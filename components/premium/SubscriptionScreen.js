import { getPlan } from '@leeward/domain/billing';
import { useTranslation } from 'react-i18next';
import { useCheckout, useEntitlementRefresh } from '../../stores/premium/billingHooks';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { SkyCard } from '../common/SkyCard';
import {
  Banner,
  Button,
  Card,
  ListRow,
  ListSection,
  Overline,
  Screen,
  StackHeader,
  Text,
} from '../ui';
import { BenefitList } from './BenefitList';
import { CheckoutNotice } from './CheckoutNotice';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { usePhaseText } from './usePhaseText';
import { useRestoreHandler } from './useRestoreHandler';

function CurrentPlanCard() {
  const { t } = useTranslation('premium');
  const { isPremium, productId } = useEntitlement();
  const phaseText = usePhaseText();
  return (
    <SkyCard overline={t('subscription.yourPlan')} background={isPremium ? 'dawn' : 'shore'}>
      <Text variant="title" role="heading">
        {t(`subscription.names.${isPremium ? getPlan(productId) : 'free'}`)}
      </Text>
      <Text>{phaseText}</Text>
    </SkyCard>
  );
}

export function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation('premium');
  const { isPremium, store } = useEntitlement();
  const refresh = useEntitlementRefresh({ shouldVerifyAll: true });
  const checkout = useCheckout();
  const handleRestore = useRestoreHandler(checkout);

  const footer = (
    <>
      <CheckoutNotice checkout={checkout} />
      {!isPremium && (
        <Button label={t('common:seePremium')} onPress={() => navigation.navigate('Paywall')} />
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={t('subscription.title')} />} footer={footer}>
      {refresh.isError && (
        <Banner
          icon="cloud-off"
          message={t('subscription.checkFailed')}
          action={{ label: t('common:retry'), onPress: () => refresh.refetch() }}
        />
      )}
      <CurrentPlanCard />
      <ListSection>
        {store && <ManageSubscriptionRow store={store} />}
        <ListRow
          icon="refresh-cw"
          title={t('restore')}
          subtitle={t('subscription.restoreHint')}
          hasChevron={false}
          isDisabled={checkout.isPending}
          onPress={handleRestore}
        />
      </ListSection>
      <Card>
        <Overline role="heading">
          {t(isPremium ? 'subscription.included' : 'subscription.offered')}
        </Overline>
        <BenefitList />
      </Card>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('subscription.dataKept')}
      </Text>
    </Screen>
  );
}

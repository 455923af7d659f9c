import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useProducts } from '../../stores/premium/billingHooks';
import { Button, Column, Screen, SPACING, Text, useIsTextEnlarged } from '../ui';
import { BenefitList } from './BenefitList';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallHeader, PaywallTitle } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';
import { SuspensionBanner } from './SuspensionBanner';

function RenewalTerms() {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  return (
    <Column gap="xs">
      <Text variant="captionStrong" isCentered>
        {t('paywall.alwaysFree')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('paywall.renewalTerms', { store: t(`stores.${billing.store}`) })}
      </Text>
    </Column>
  );
}

/** With enlarged text the actions scroll with the content, since a footer would cover most of it. */
export function PremiumOffer({ feature, checkout, productId, onSelectProduct }) {
  const { t } = useTranslation('premium');
  const isTextEnlarged = useIsTextEnlarged();
  const productsQuery = useProducts();
  const products = productsQuery.data ?? [];
  const product = products.find((candidate) => candidate.productId === productId) ?? products[0];

  const actions = (
    <>
      <CheckoutNotice checkout={checkout} />
      {product && <PurchaseButton product={product} checkout={checkout} />}
      {productsQuery.isLoadingError && (
        <Button label={t('common:retry')} onPress={() => productsQuery.refetch()} />
      )}
    </>
  );
  return (
    <Screen
      hasTopInset={false}
      header={<PaywallHeader />}
      footer={!isTextEnlarged && actions}
      contentStyle={styles.content}
    >
      <PaywallTitle title={t(`features.${feature}.title`)} />
      <SuspensionBanner />
      <BenefitList feature={feature} />
      <PlanPicker query={productsQuery} selectedProduct={product} onSelect={onSelectProduct} />
      <RenewalTerms />
      {isTextEnlarged && actions}
      <PaywallLinks checkout={checkout} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, paddingBottom: SPACING.xs } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useProducts } from '../../stores/premium/billingHooks';
import { Button, Column, Screen, SPACING, Text, useIsTallWindow } from '../ui';
import { BenefitList } from './BenefitList';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';
import { SuspensionBanner } from './SuspensionBanner';
import { useIsTextEnlarged } from './useIsTextEnlarged';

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

/** The title and links scroll with the content on a small phone. With enlarged text, so do the actions. */
export function PremiumOffer({ feature, checkout, productId, onSelectProduct }) {
  const { t } = useTranslation('premium');
  const isTextEnlarged = useIsTextEnlarged();
  const isCompact = !useIsTallWindow() || isTextEnlarged;
  const productsQuery = useProducts();
  const products = productsQuery.data ?? [];
  const product = products.find((candidate) => candidate.productId === productId) ?? products[0];

  const title = t(`features.${feature}.title`);
  const links = <PaywallLinks checkout={checkout} />;
  const actions = (
    <>
      <CheckoutNotice checkout={checkout} />
      <Column>
        {product && <PurchaseButton product={product} checkout={checkout} />}
        {productsQuery.isLoadingError && (
          <Button label={t('common:retry')} onPress={() => productsQuery.refetch()} />
        )}
        {!isCompact && links}
      </Column>
    </>
  );
  return (
    <Screen
      hasTopInset={false}
      header={<PaywallHeader title={isCompact ? null : title} />}
      footer={!isTextEnlarged && actions}
      contentStyle={styles.content}
    >
      {isCompact && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      <SuspensionBanner />
      <BenefitList feature={feature} />
      <PlanPicker query={productsQuery} selectedProduct={product} onSelect={onSelectProduct} />
      <RenewalTerms />
      {isTextEnlarged && actions}
      {isCompact && links}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useProducts } from '../../stores/premium/billingHooks';
import { Column, Screen, SPACING, Text, useIsTallWindow } from '../ui';
import { BenefitList } from './BenefitList';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';

const MAX_REGULAR_FONT_SCALE = 1.3;

export function PremiumOffer({ feature, checkout, productId, onSelectProduct }) {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const { fontScale } = useWindowDimensions();
  // In the compact layout, the title and the links scroll with the content.
  const isCompact = !useIsTallWindow() || fontScale > MAX_REGULAR_FONT_SCALE;
  const productsQuery = useProducts();
  const products = productsQuery.data ?? [];
  const product = products.find((candidate) => candidate.productId === productId) ?? products[0];

  const title = t(`features.${feature}.title`);
  const links = <PaywallLinks checkout={checkout} />;
  const footer = (
    <>
      <CheckoutNotice checkout={checkout} />
      <Column>
        {product && <PurchaseButton product={product} checkout={checkout} />}
        {!isCompact && links}
      </Column>
    </>
  );
  return (
    <Screen
      hasTopInset={false}
      header={<PaywallHeader title={isCompact ? null : title} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {isCompact && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      <BenefitList feature={feature} />
      <PlanPicker query={productsQuery} selectedProduct={product} onSelect={onSelectProduct} />
      <Column gap="xs">
        <Text variant="captionStrong" isCentered>
          {t('paywall.alwaysFree')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('paywall.renewalTerms', { store: t(`stores.${billing.store}`) })}
        </Text>
      </Column>
      {isCompact && links}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});

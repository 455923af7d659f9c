import { getPlan } from '@leeward/domain/billing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasSession } from '../../stores/premium/billingHooks';
import { Button, Column, Text } from '../ui';

function CaptionedButton({ caption, ...buttonProps }) {
  return (
    <Column gap="sm">
      <Button {...buttonProps} />
      <Text variant="caption" color="textSecondary" isCentered>
        {caption}
      </Text>
    </Column>
  );
}

/** Buys `product`, or leads to sign-in when there is no session. */
export function PurchaseButton({ product, checkout }) {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const hasSession = useHasSession();
  if (!hasSession) {
    return (
      <CaptionedButton
        label={t('paywall.signIn')}
        caption={t('paywall.signInSummary')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }

  const { productId, displayPrice, trialDayCount } = product;
  const plan = getPlan(productId);
  const hasTrial = trialDayCount > 0;
  const price = t(`plans.${plan}.price`, { price: displayPrice });
  return (
    <CaptionedButton
      label={
        hasTrial
          ? t('paywall.startTrial', { dayCount: trialDayCount })
          : t(`plans.${plan}.subscribe`)
      }
      caption={t(hasTrial ? 'paywall.trialSummary' : 'paywall.summary', { price })}
      isLoading={checkout.isPending && checkout.action === 'purchase'}
      isDisabled={checkout.isPending}
      onPress={() => checkout.purchaseProduct(productId)}
    />
  );
}

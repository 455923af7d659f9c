import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorText } from '../common/useErrorText';
import { Banner, ConfirmationSheet } from '../ui';

const RESULT_BANNER_PROPS = {
  cancelled: { icon: 'info' },
  pending: { icon: 'clock', variant: 'accent' },
  nothing_to_restore: { icon: 'search' },
  restored: { icon: 'check-circle', variant: 'success' },
};

/** Reports the latest purchase or restore of `checkout`, a result of useCheckout. */
export function CheckoutNotice({ checkout }) {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const getErrorText = useErrorText('premium');
  const { action, isPending, result, error } = checkout;

  if (error?.code === 'purchase_owned_by_other_account') {
    return (
      <ConfirmationSheet
        isOpen
        title={t('transfer.title')}
        message={t('transfer.message')}
        confirmLabel={t('transfer.confirm')}
        onConfirm={checkout.transferPurchases}
        onClose={checkout.clearResult}
      />
    );
  }
  if (error)
    return (
      <Banner isAnnounced variant="danger" icon="alert-circle" message={getErrorText(error)} />
    );
  if (isPending && action === 'restore')
    return <Banner isAnnounced icon="refresh-cw" message={t('restoring')} />;
  if (!RESULT_BANNER_PROPS[result]) return null;

  const message = t(`results.${result}`, { store: t(`stores.${billing.store}`) });
  return <Banner isAnnounced message={message} {...RESULT_BANNER_PROPS[result]} />;
}

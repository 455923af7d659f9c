import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../common/useAnnouncement';
import { useErrorText } from '../common/useErrorText';
import { Banner, ConfirmationSheet } from '../ui';

const RESULT_BANNER_PROPS = {
  cancelled: { icon: 'info' },
  pending: { icon: 'clock', variant: 'accent' },
  nothing_to_restore: { icon: 'search' },
  restored: { icon: 'check-circle', variant: 'success' },
};

function AnnouncedBanner(props) {
  useAnnouncement(props.message);
  return <Banner {...props} />;
}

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
    return <AnnouncedBanner variant="danger" icon="alert-circle" message={getErrorText(error)} />;
  if (isPending && action === 'restore')
    return <AnnouncedBanner icon="refresh-cw" message={t('restoring')} />;
  if (!RESULT_BANNER_PROPS[result]) return null;

  const message = t(`results.${result}`, { store: t(`stores.${billing.store}`) });
  return <AnnouncedBanner message={message} {...RESULT_BANNER_PROPS[result]} />;
}

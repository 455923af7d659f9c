import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../stores/deviceHooks';
import { Icon, ListRow } from '../ui';

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the subscriptions page of `store`, which need not be the store of this phone. */
export function ManageSubscriptionRow({ store }) {
  const { t } = useTranslation('premium');
  const { links } = useServices();
  const showToast = useToast();
  const storeName = t(`stores.${store}`);

  async function openManagementPage() {
    const isOpened = await links.openUrl(MANAGEMENT_URLS[store]);
    if (!isOpened) showToast(t('subscription.manageFailed', { store: storeName }));
  }

  return (
    <ListRow
      icon="credit-card"
      title={t('subscription.manage')}
      subtitle={t('subscription.manageHint', { store: storeName })}
      trailing={<Icon name="external-link" color="textSecondary" />}
      onPress={openManagementPage}
    />
  );
}

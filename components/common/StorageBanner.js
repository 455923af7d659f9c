import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useLocalValue } from '../../stores/valueHooks';
import { Banner } from '../ui';

/** Says that a save failed or that stored data was unreadable. Renders nothing otherwise. */
export function StorageBanner() {
  const { t } = useTranslation();
  const { hasReadError, hasWriteError, flushWrites } = useStore(useStores().persistenceStore);
  const [isReadErrorDismissed, setIsReadErrorDismissed] = useLocalValue(
    'isReadErrorDismissed',
    false,
  );

  if (hasWriteError) {
    return (
      <Banner
        variant="danger"
        icon="hard-drive"
        message={t('storage.retryHint')}
        action={{ label: t('retry'), onPress: flushWrites }}
      />
    );
  }
  if (hasReadError && !isReadErrorDismissed) {
    return (
      <Banner
        icon="hard-drive"
        message={t('storage.readError')}
        action={{ label: t('dismiss'), onPress: () => setIsReadErrorDismissed(true) }}
      />
    );
  }
  return null;
}

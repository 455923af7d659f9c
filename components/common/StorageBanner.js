import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useLocalValue } from '../../stores/valueHooks';
import { Banner } from '../ui';

/** Says that a save failed or that stored data was unreadable. Renders nothing otherwise. */
export function StorageBanner() {
  const { t } = useTranslation();
  const { persistenceStore } = useStores();
  const hasReadError = useStore(persistenceStore, (state) => state.hasReadError);
  const hasWriteError = useStore(persistenceStore, (state) => state.hasWriteError);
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
        action={{ label: t('retry'), onPress: persistenceStore.getState().flushWrites }}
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

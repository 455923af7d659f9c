import { useEffect } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { useIsAppActive } from '../../stores/deviceHooks';
import { importWatchSessions } from '../../stores/widgets/importWatchSessions';

/** Imports watch sessions on each return to the foreground, and as they arrive while there. */
export function WatchImportTask() {
  const stores = useStores();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return undefined;
    const startImport = () => importWatchSessions(stores);
    const unsubscribe = stores.services.watchSessionQueue.subscribe(startImport);
    startImport();
    return unsubscribe;
  }, [stores, isAppActive]);

  return null;
}

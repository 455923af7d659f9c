import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Asks for the camera and microphone on mount. Returns "pending", "granted" or "denied". */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [permission, setPermission] = useState('pending');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [camera]);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (permission !== 'denied') return undefined;
    return appState.subscribe(async () => {
      if (await camera.isPermitted()) setPermission('granted');
    });
  }, [appState, camera, permission]);

  return permission;
}

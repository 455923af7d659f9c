import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Blocks touches on the screen for DOUBLE_TAP_INTERVAL_MS after it mounts. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // View flattening would remove a collapsable view that draws nothing.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

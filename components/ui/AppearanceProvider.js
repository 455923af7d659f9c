import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { AppearanceContext, useAppearance } from '../../contexts/AppearanceContext';
import { useServices } from '../../contexts/ServicesContext';
import { usePreferences } from '../../stores/recordHooks';
import { DARK_COLORS, LIGHT_COLORS, OVERLAY_COLORS } from './theme';

export function AppearanceProvider({ children }) {
  const { display } = useServices();
  const systemScheme = useColorScheme();
  const { colorScheme, background } = usePreferences();
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';

  useEffect(() => {
    display.setColorScheme(colorScheme);
  }, [display, colorScheme]);

  const appearance = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, background }),
    [isDark, background],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Switches every primitive below it to the colours for content over a landscape. */
export function OverlayAppearance({ children }) {
  const { background } = useAppearance();
  const appearance = useMemo(
    () => ({ colors: OVERLAY_COLORS, isDark: true, background }),
    [background],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

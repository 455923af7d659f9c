import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SheetCountContext = createContext(null);
export const ScreenVisibilityContext = createContext(true);

/** Draws open sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider shouldAddRootHost={false}>
        {/* If this view were flattened, each change of aria-hidden would reattach every screen. */}
        <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.content}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

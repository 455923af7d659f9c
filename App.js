import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RootNavigator } from './components/navigation/RootNavigator';
import { AppearanceProvider } from './components/ui/AppearanceProvider';
import { i18n } from './content/i18n';
import { ServicesContext } from './contexts/ServicesContext';
import { StoresContext } from './contexts/StoresContext';
import { createRootStore } from './stores/rootStore';

function StoresProvider({ services, children }) {
  const [rootStore] = useState(() => createRootStore(services));
  const stores = useStore(rootStore, (state) => state.stores);

  useEffect(() => {
    rootStore.getState().launchApp();
  }, [rootStore]);

  // The splash screen stays up until the navigator is ready.
  if (!stores) return null;
  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}

export function App({ services, navigationRef }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <StoresProvider services={services}>
                <AppearanceProvider>
                  <RootNavigator navigationRef={navigationRef} />
                </AppearanceProvider>
              </StoresProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

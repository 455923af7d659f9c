import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useAppearance } from '../ui';
import { SheetHost } from '../ui/SheetHost';
import { useRootRouteName } from '../ui/useGoBack';
import { BackgroundTasks } from './BackgroundTasks';
import { createLinkingOptions } from './linking';
import { Notices } from './Notices';
import { STACK_ROUTES } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { useBackFallback } from './useBackFallback';

const Stack = createStackNavigator();

function RootStack() {
  const { panicFlowStore } = useStores();
  const rootRouteName = useRootRouteName();
  const isMotionReduced = useReducedMotion();
  const hasRestoredFlow = panicFlowStore.getState().flow !== null;
  useBackFallback();

  return (
    <Stack.Navigator
      initialRouteName={hasRestoredFlow ? 'PanicFlow' : rootRouteName}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        // Otherwise iOS draws every screen above the modal Panic Flow as an inset sheet.
        presentation: 'card',
        // The fade animation would make the swipe back vertical.
        gestureDirection: 'horizontal',
        ...(isMotionReduced && { animation: 'fade' }),
      }}
    >
      {STACK_ROUTES.map(({ isPublic, hasLoadingState, ...route }) => (
        <Stack.Screen
          key={route.name}
          layout={({ children }) => (
            <ScreenGuard isPublic={isPublic} hasLoadingState={hasLoadingState}>
              {children}
            </ScreenGuard>
          )}
          {...route}
        />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator({ navigationRef }) {
  const { display, links } = useServices();
  const { accountId } = useStores();
  const { colors, isDark } = useAppearance();
  const linking = useMemo(() => createLinkingOptions(links), [links]);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={display.hideSplashScreen}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SheetHost>
        <RootStack />
        <BackgroundTasks key={accountId} />
      </SheetHost>
      <Notices />
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryGuard } from '../common/HistoryGuard';
import { ScreenWithoutKeyboard, Skeleton } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function LoadingTab() {
  return (
    <ScreenWithoutKeyboard>
      <Skeleton heights={[52, 230, 120, 140]} />
    </ScreenWithoutKeyboard>
  );
}

function TabScreenLayout({ hasLoadingState, children }) {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <ErrorBoundary renderFallback={(retry) => <ErrorScreen onRetry={retry} />}>
        {hasLoadingState ? (
          children
        ) : (
          <HistoryGuard fallback={<LoadingTab />}>{children}</HistoryGuard>
        )}
      </ErrorBoundary>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Home"
        layout={({ children }) => <TabScreenLayout hasLoadingState>{children}</TabScreenLayout>}
        getComponent={() => require('../home/HomeScreen').HomeScreen}
      />
      <Tab.Screen
        name="AiChat"
        getComponent={() => require('../aiChat/AiChatScreen').AiChatScreen}
      />
      <Tab.Screen
        name="Journey"
        getComponent={() => require('../journey/JourneyScreen').JourneyScreen}
      />
      <Tab.Screen
        name="Circles"
        getComponent={() => require('../circles/CirclesScreen').CirclesScreen}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => require('../settings/ProfileScreen').ProfileScreen}
      />
    </Tab.Navigator>
  );
}

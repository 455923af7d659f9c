import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function TabScreenLayout({ children }) {
  const insets = useSafeAreaInsets();
  // An inactive tab stays mounted, but takes no layout, drawing or keyboard focus.
  const isFocused = useIsFocused();
  // The tab bar covers the bottom inset.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Column isFlexible style={!isFocused && { display: 'none' }}>
        <ErrorBoundary renderFallback={(retry) => <ErrorScreen onRetry={retry} />}>
          {children}
        </ErrorBoundary>
      </Column>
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
      <Tab.Screen name="Home" getComponent={() => require('../home/HomeScreen').HomeScreen} />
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

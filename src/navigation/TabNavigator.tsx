// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import { FamilyScreen } from '@/screens/family/FamilyScreen';
import { LabelsScreen } from '@/screens/labels/LabelsScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { DashboardScreen } from '@/screens/visits/DashboardScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useTimeZoneReload();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      // A crash in one tab leaves the others usable, Settings and its export among them.
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Labels" component={LabelsScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

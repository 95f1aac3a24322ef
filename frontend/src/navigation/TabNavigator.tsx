import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '../components/haptics';
import { Icon, type IconName } from '../components/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import type { TabParamList } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WhatIfScreen } from '../screens/whatIf/WhatIfScreen';
import { colors, fonts, sizes, spacing } from '../theme';
import { ToastLayout } from './ToastLayout';
import { useEventNavigation } from './useEventNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  unfocusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : unfocusedIcon}
        color={focused ? 'link' : 'textSecondary'}
        size={sizes.iconLarge}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarStyle = { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs };
  useEventNavigation();

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenLayout={({ children }) => <ToastLayout>{children}</ToastLayout>}
      screenOptions={{
        headerShown: false,
        tabBarStyle,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', 'home', 'home-outline')}
      />
      <Tabs.Screen
        name="Plan"
        component={PlanScreen}
        options={createTabOptions('Plan', 'calendar', 'calendar-outline')}
      />
      <Tabs.Screen
        name="WhatIf"
        component={WhatIfScreen}
        options={createTabOptions('What-if', 'options', 'options-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings', 'settings-outline')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
});

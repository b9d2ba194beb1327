import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ComponentType} from 'react';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {ClientsScreen} from '../screens/clients/ClientsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import type {ScreenProps, TabRoutes} from './routes';
import {DETAIL_SCREENS, Stack, STACK_OPTIONS} from './stack';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabStack<
  Name extends 'Today' | 'Calendar' | 'Clients' | 'Settings',
>(name: Name, firstScreen: ComponentType<ScreenProps<Name>>) {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={name} component={firstScreen as ComponentType} />
        {DETAIL_SCREENS}
      </Stack.Navigator>
    );
  };
}

const TodayStack = createTabStack('Today', TodayScreen);
const CalendarStack = createTabStack('Calendar', CalendarScreen);
const ClientsStack = createTabStack('Clients', ClientsScreen);
const SettingsStack = createTabStack('Settings', SettingsScreen);

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={STACK_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="TodayTab" component={TodayStack} />
      <Tabs.Screen name="CalendarTab" component={CalendarStack} />
      <Tabs.Screen name="ClientsTab" component={ClientsStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}

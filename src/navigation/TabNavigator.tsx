import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabParams} from '../utils/routes';
import {TabBar} from './TabBar';
import {
  LibraryStack,
  ProfileStack,
  ProgressStack,
  RoutinesStack,
  StudioStack,
} from './tabStacks';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="LibraryTab" component={LibraryStack} />
      <Tabs.Screen name="RoutinesTab" component={RoutinesStack} />
      <Tabs.Screen name="StudioTab" component={StudioStack} />
      <Tabs.Screen name="ProgressTab" component={ProgressStack} />
      <Tabs.Screen name="ProfileTab" component={ProfileStack} />
    </Tabs.Navigator>
  );
}

import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { ActiveRideBar } from '../components/tracking/active-ride-bar';
import { historyTabs } from './history-routes';
import { profileTabs } from './profile-routes';
import { rideTabs } from './ride-routes';
import { TabBar } from './tab-bar';
import type { TabParams } from './types';
import { walletTabs } from './wallet-routes';

const Tabs = createBottomTabNavigator<TabParams>();

export const tabs = [...rideTabs, ...historyTabs, ...walletTabs, ...profileTabs];

function renderTabBar(props: BottomTabBarProps) {
  return (
    <TabBar {...props}>
      <ActiveRideBar />
    </TabBar>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

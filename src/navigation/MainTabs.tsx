import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): JSX.Element {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {null}
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';

import { ListsScreen } from '@/screens/lists/ListsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): JSX.Element {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Lists" component={ListsScreen} />
    </Tab.Navigator>
  );
}

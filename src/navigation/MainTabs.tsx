import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';

import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { ListsScreen } from '@/screens/lists/ListsScreen';
import { selectUnreadChatCount, useAppSelector } from '@/store';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): JSX.Element {
  const unreadChatCount = useAppSelector(selectUnreadChatCount);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: unreadChatCount }} />
    </Tab.Navigator>
  );
}

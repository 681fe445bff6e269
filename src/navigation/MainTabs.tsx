import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';

import { DeviceNotificationHandler } from '@/components/notifications/DeviceNotificationHandler';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { ListsScreen } from '@/screens/lists/ListsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { DiscoverScreen } from '@/screens/people/DiscoverScreen';
import { OwnProfileScreen } from '@/screens/people/OwnProfileScreen';
import { selectUnreadChatCount, selectUnreadNotificationCount, useAppSelector } from '@/store';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): JSX.Element {
  const unreadChatCount = useAppSelector(selectUnreadChatCount);
  const unreadNotificationCount = useAppSelector(selectUnreadNotificationCount);
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Lists" component={ListsScreen} />
        <Tab.Screen name="Discover" component={DiscoverScreen} />
        <Tab.Screen
          name="Chats"
          component={ChatsScreen}
          options={{ tabBarBadge: unreadChatCount }}
        />
        <Tab.Screen
          name="Notifications"
          component={NotificationsScreen}
          options={{ tabBarBadge: unreadNotificationCount }}
        />
        <Tab.Screen name="OwnProfile" component={OwnProfileScreen} />
      </Tab.Navigator>
      <DeviceNotificationHandler />
    </>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { JSX } from 'react';

import { SheetHost } from '@/components/common/SheetHost';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { ChatThreadScreen } from '@/screens/chat/ChatThreadScreen';
import { NewChatScreen } from '@/screens/chat/NewChatScreen';
import { CommentsScreen } from '@/screens/comments/CommentsScreen';
import { AgendaScreen } from '@/screens/lists/AgendaScreen';
import { ListDetailScreen } from '@/screens/lists/ListDetailScreen';
import { ListFormScreen } from '@/screens/lists/ListFormScreen';
import { SearchScreen } from '@/screens/lists/SearchScreen';
import { BlockedPeopleScreen } from '@/screens/people/BlockedPeopleScreen';
import { FollowsScreen } from '@/screens/people/FollowsScreen';
import { ProfileScreen } from '@/screens/people/ProfileScreen';
import { selectSessionStatus, useAppSelector } from '@/store';

import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): JSX.Element {
  const sessionStatus = useAppSelector(selectSessionStatus);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
    >
      {sessionStatus === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {sessionStatus === 'needsProfile' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {sessionStatus === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen
            name="ListForm"
            component={ListFormScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Agenda" component={AgendaScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Comments" component={CommentsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Follows" component={FollowsScreen} />
          <Stack.Screen name="NewChat" component={NewChatScreen} />
          <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

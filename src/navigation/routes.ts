import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Lists: undefined;
  Discover: undefined;
  Chats: undefined;
  Notifications: undefined;
  OwnProfile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `taskId` scrolls to that task and highlights it. */
  ListDetail: { listId: string; taskId?: string };
  /** Without `listId`, the form creates a list. */
  ListForm: { listId?: string };
  Agenda: undefined;
  Search: undefined;
  Comments: { listId: string };
  Profile: { userId: string };
  Follows: { userId: string; relation: 'followers' | 'following' };
  NewChat: undefined;
  /** Keyed by the other participant, because the first message creates the conversation. */
  ChatThread: { userId: string };
  Settings: undefined;
  EditProfile: undefined;
  BlockedPeople: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its default types here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

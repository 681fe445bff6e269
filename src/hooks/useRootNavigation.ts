import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/navigation/routes';

/** The navigation object with the root stack's actions, such as `push` and `replace`. */
export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from '@/context/routes';

/** An overlay is outside the stack, and has only the actions that every navigator shares. */
export function useAppNavigation() {
  return useNavigation<Pick<NativeStackNavigationProp<StackParams>, 'navigate' | 'dispatch'>>();
}

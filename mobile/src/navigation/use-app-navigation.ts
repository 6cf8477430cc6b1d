import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParams } from './types';

type AppNavigation = NativeStackNavigationProp<RootParams>;

/** The root stack. A tab opens with `popTo('Tabs', { screen: 'Wallet' })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import type { Routes } from './routes';
import { isTabRoot } from './tabs';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}

/** The padding that lets a list's last row clear the tab bar or the home bar. */
export function useBottomClearance(): { paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  const tabBar = isTabRoot(useRoute().name)
    ? sizes.tabBar + sizes.tabBarInset
    : 0;

  return { paddingBottom: bottom + tabBar + spacing.md };
}

import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from './types';

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns the current screen's parameters: `useRouteParams<'JobDetail'>()`. */
export function useRouteParams<Name extends keyof StackParams>(): RouteProp<
  StackParams,
  Name
>['params'] {
  return useRoute<RouteProp<StackParams, Name>>().params;
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The params of every root route; `navigation/root-stack` declares them, so screens need not import it. */
export type RootParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

/** Returns the navigation object, typed with the root stack's routes and actions. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';

/** The params of every root route; `navigation/root-stack` declares them, so screens need not import it. */
export type RootParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

/**
 * Returns the navigation object, typed with the root stack's routes and actions. `goBack` and `replace` act on the
 * top screen, so they do nothing unless the caller's screen is focused, as when a request outlives its form.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  return useMemo(
    (): AppNavigation => ({
      ...navigation,
      goBack() {
        if (navigation.isFocused()) navigation.goBack();
      },
      replace(...args) {
        if (navigation.isFocused()) navigation.replace(...args);
      },
    }),
    [navigation],
  );
}

import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList } from '@/hooks/use-app-navigation';

/** Navigates from outside the navigator, such as from a push notification; check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

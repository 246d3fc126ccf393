import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// No route uses a native modal presentation: on iOS it would cover the app's sheets, dialog and toast.

/** For an editor that slides up over the current screen. */
export const modalOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** For a screen with a horizontal drag, which the full-width back swipe of iOS 26 would take. */
export const horizontalDragOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

/** For a full-screen picture or story that fades in. */
export const viewerOptions: NativeStackNavigationOptions = { ...horizontalDragOptions, animation: 'fade' };

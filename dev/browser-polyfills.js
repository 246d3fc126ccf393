import { Appearance, Platform, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

// Gives the browser preview what a phone has and react-native-web lacks.
if (Platform.OS === 'web') {
  // BottomSheetTextInput calls currentlyFocusedInput on blur.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
  Appearance.setColorScheme ??= () => {};

  // NetInfo listens to the browser's online and offline events only where navigator.connection is absent.
  delete Navigator.prototype.connection;

  // Takes inactive tabs out of the layout and the focus order.
  enableScreens();

  // Makes a multiline input grow with its text.
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content }';
  document.head.append(style);

  // A browser rejects play() when the video fails to load, or is paused or removed before it starts.
  // expo-video drops that promise, and reports a failure through the player's status.
  window.addEventListener('unhandledrejection', (event) => {
    const { name, message } = event.reason ?? {};
    if (name === 'AbortError' && message.includes('play()')) event.preventDefault();
    if (name === 'NotSupportedError' && message.includes('supported source')) event.preventDefault();
  });
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Keeps the status bar legible while a screen that starts with a picture is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

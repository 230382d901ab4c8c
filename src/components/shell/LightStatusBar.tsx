import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** For a screen with the accent header. The screen stays mounted while another one covers it. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Hides the app's picture in the app switcher. Android has only one switch for that and screenshots. */
export function setAppSwitcherCovered(covered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return covered ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR) : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return covered ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}

import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';
import { setBlurred } from './systemScreens';

const FULL_BLUR = 1;
let blurring: NativeEventSubscription | undefined;

/** Hides the app's picture in the app switcher. Android has only one switch for that and screenshots. */
export async function setAppSwitcherCovered(covered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    // The library blurs the root view while the app is not active, and sheets lie outside that view.
    blurring?.remove();
    blurring = covered
      ? AppState.addEventListener('change', (state) => setBlurred(state !== 'active'))
      : undefined;
    if (!covered) setBlurred(false);
    return covered
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // The library skips a request that it remembers, though Android may have given the app a new window since.
  await Promise.all([
    ScreenCapture.allowScreenCaptureAsync(),
    covered && ScreenCapture.preventScreenCaptureAsync(),
  ]);
}

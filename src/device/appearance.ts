import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, I18nManager } from 'react-native';
import type { Theme } from '@/theme';

/** Phones scale text themselves. */
export function textScale(): number {
  return 1;
}

/** Themes what lies outside our views. Keyboards and system dialogs follow the colour scheme. */
export function dressWindow(theme: Theme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : theme.scheme);
  void setBackgroundColorAsync(theme.colors.ground);
}

/** The root view mirrors at once. This makes the system's own gestures and transitions follow from the next launch. */
export function setWindowLanguage(_language: string, isRtl: boolean): void {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
}

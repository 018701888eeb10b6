import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { deviceLanguages } from '@/i18n/deviceLanguages';
import { matchLanguage, type Language } from '@/i18n/languages';
import { useDeviceSettings } from '@/stores/settings';
import { pickThemeId, THEMES, type ThemeId } from '@/theme/themes';
import { isTypefaceId, type TypefaceId } from '@/theme/typefaces/catalogue';

export interface Choices {
  themeId: ThemeId;
  typeface: TypefaceId;
  language: Language;
  followsSystem: boolean;
  followsTheme: boolean;
}

/** The settings, with what the user has left open filled in from the theme and the device. */
export function useChoices(): Choices {
  const settings = useDeviceSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme = null, typeface = null, language = null } = settings ?? {};
  return useMemo(() => {
    const themeId = pickThemeId(theme, systemScheme);
    return {
      themeId,
      typeface: isTypefaceId(typeface) ? typeface : THEMES[themeId].typeface,
      language: matchLanguage([language ?? '', ...deviceLanguages()]),
      followsSystem: theme !== themeId,
      followsTheme: !isTypefaceId(typeface),
    };
  }, [theme, typeface, language, systemScheme]);
}

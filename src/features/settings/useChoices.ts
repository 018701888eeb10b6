import { createContext, use } from 'react';
import type { Settings } from '@/core/settings/types';
import { deviceLanguages } from '@/i18n/deviceLanguages';
import { matchLanguage, type Language } from '@/i18n/languages';
import { DEFAULT_SETTINGS } from '@/stores/settings';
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
export function choicesFrom(
  { theme, typeface, language }: Settings,
  systemScheme: 'light' | 'dark',
): Choices {
  const themeId = pickThemeId(theme, systemScheme);
  return {
    themeId,
    typeface: isTypefaceId(typeface) ? typeface : THEMES[themeId].typeface,
    language: matchLanguage([language ?? '', ...deviceLanguages()]),
    followsSystem: theme !== themeId,
    followsTheme: !isTypefaceId(typeface),
  };
}

export const ChoicesContext = createContext<Choices>(choicesFrom(DEFAULT_SETTINGS, 'light'));

/** The choices on show. They change with the look, so that a picker is drawn once for each switch. */
export function useChoices(): Choices {
  return use(ChoicesContext);
}

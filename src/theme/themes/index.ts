import type { Theme } from '../types';
import { dark } from './dark';
import { light } from './light';

export const THEMES = { light, dark } satisfies Record<string, Theme>;

export type ThemeId = keyof typeof THEMES;
export const THEME_IDS = Object.keys(THEMES) as ThemeId[];

/** Without a choice, or with one that this version lacks, the system's light or dark decides. */
export function pickThemeId(chosen: string | null, systemScheme: Theme['scheme']): ThemeId {
  return THEME_IDS.find((id) => id === chosen) ?? systemScheme;
}

export function pickTheme(chosen: string | null, systemScheme: Theme['scheme']): Theme {
  return THEMES[pickThemeId(chosen, systemScheme)];
}

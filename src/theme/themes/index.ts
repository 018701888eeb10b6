import type { Theme } from '../types';
import { blueprint } from './blueprint';
import { calm } from './calm';
import { creativity } from './creativity';
import { dark } from './dark';
import { earth } from './earth';
import { light } from './light';
import { newsprint } from './newsprint';
import { passion } from './passion';
import { pastel } from './pastel';
import { studio } from './studio';

export const THEMES = {
  light,
  dark,
  pastel,
  earth,
  calm,
  passion,
  creativity,
  blueprint,
  studio,
  newsprint,
} satisfies Record<string, Theme>;

export type ThemeId = keyof typeof THEMES;
export const THEME_IDS = Object.keys(THEMES) as ThemeId[];

/** Without a choice, or with one that this version lacks, the system's light or dark decides. */
export function pickThemeId(chosen: string | null, systemScheme: Theme['scheme']): ThemeId {
  return THEME_IDS.find((id) => id === chosen) ?? systemScheme;
}

export function pickTheme(chosen: string | null, systemScheme: Theme['scheme']): Theme {
  return THEMES[pickThemeId(chosen, systemScheme)];
}

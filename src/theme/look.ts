import { createContext, useContext } from 'react';
import { THEMES } from './themes';
import type { Lettering } from './typefaces/lettering';
import type { Theme } from './types';

/** All that decides how a component is drawn. A preview provides its own, over the app's. */
export interface Look {
  theme: Theme;
  lettering: Lettering;
  isRtl: boolean;
}

export const LookContext = createContext<Look>({
  theme: THEMES.light,
  lettering: { typeface: THEMES.light.typeface, script: 'latin', textScale: 1 },
  isRtl: false,
});

export function useLook(): Look {
  return useContext(LookContext);
}

export function useThemeTokens(): Theme {
  return useLook().theme;
}

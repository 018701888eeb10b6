import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './types';

/** Our tokens under Material's role names. */
export function paperTheme({ scheme, colors, radii, motion }: Theme, fontFamily?: string): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, selected, text, textSoft, raised } = colors;
  const fonts = Object.entries(base.fonts).map(([role, font]) => [
    role,
    fontFamily ? { ...font, fontFamily, fontWeight: '400' } : font,
  ]);
  return {
    ...base,
    roundness: radii.control / 4,
    animation: { scale: motion.shortMs === 0 ? 0 : 1 },
    fonts: Object.fromEntries(fonts),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: selected,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: selected,
      onSecondaryContainer: text,
      tertiary: accent,
      onTertiary: onAccent,
      background: colors.ground,
      onBackground: text,
      surface: colors.card,
      onSurface: text,
      surfaceVariant: selected,
      onSurfaceVariant: textSoft,
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.disabled,
      inverseSurface: text,
      inverseOnSurface: colors.card,
      inversePrimary: colors.card,
      error: colors.danger,
      onError: colors.onDanger,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

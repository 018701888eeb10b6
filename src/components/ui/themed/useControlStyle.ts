import type { ViewStyle } from 'react-native';
import { useThemeTokens } from '@/theme';

/** The theme's edge and shadow for a button or chip. A `filled` one is outlined only where cards are. */
export function useControlStyle(filled: boolean): ViewStyle {
  const { borderWidth, shadows, colors, card } = useThemeTokens();
  const isInked = card.edge.color === colors.outline;
  return {
    borderWidth,
    boxShadow: shadows.button,
    ...(filled && { borderColor: isInked ? colors.outline : colors.accent }),
  };
}

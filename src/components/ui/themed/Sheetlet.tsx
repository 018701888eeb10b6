import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { Area } from '@/core/kinds/areas';
import { useThemeTokens } from '@/theme';
import type { CardMaterial } from '@/theme/types';
import { TextureLayer } from './TextureLayer';

interface SheetletProps extends ViewProps {
  /** Decides which way the card leans; one without a seed lies straight. */
  seed?: string;
  area?: Area;
  selected?: boolean;
  /** It lies above the screen: a dialog, a menu or a sheet. */
  floating?: boolean;
}

const SELECTED_EDGE = 3;
const LEANS = [-1, 0.6, -0.45, 1, -0.7, 0.4, 0.8];

function lean(seed: string): number {
  const sum = [...seed].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return LEANS[sum % LEANS.length] ?? 0;
}

function cornerStyle({ corners }: CardMaterial, inset: number): ViewStyle {
  const [topStart, topEnd, bottomEnd, bottomStart] = corners.map((radius) => Math.max(0, radius - inset));
  return {
    borderTopStartRadius: topStart,
    borderTopEndRadius: topEnd,
    borderBottomEndRadius: bottomEnd,
    borderBottomStartRadius: bottomStart,
  };
}

/** A card in the theme's material. It brings no padding of its own. */
export function Sheetlet({
  seed,
  area,
  selected,
  floating,
  style,
  children,
  ...view
}: SheetletProps): ReactNode {
  const { card, colors, areas, shadows } = useThemeTokens();
  const { surface, tint } = area
    ? areas[area]
    : { surface: floating ? colors.sheet : colors.card, tint: colors.accent };
  const innerCorners = cornerStyle(card, card.edge.width);
  const material: ViewStyle = {
    ...cornerStyle(card, 0),
    backgroundColor: selected ? colors.selected : surface,
    borderWidth: card.edge.width,
    borderColor: selected ? colors.accent : card.edge.color,
    boxShadow: floating ? shadows.floating : shadows.card,
    ...(seed && card.tilt > 0 && { transform: [{ rotate: `${lean(seed) * card.tilt}deg` }] }),
  };
  return (
    <View {...view} style={[material, style]}>
      {card.texture && <TextureLayer texture={card.texture} cardCorners={innerCorners} />}
      {card.trims?.(tint, seed !== undefined).map((trim, index) => (
        <View key={index} style={[styles.trim, trim]} />
      ))}
      {children}
      {selected && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.trim,
            innerCorners,
            { borderWidth: Math.max(0, SELECTED_EDGE - card.edge.width), borderColor: colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ trim: { position: 'absolute', pointerEvents: 'none' } });

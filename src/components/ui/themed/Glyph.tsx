import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '@/theme/look';
import { MIRRORED } from './mirrored';
import { toneColor, type TextTone } from './tone';

interface GlyphProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  /** Takes the place of `tone`, for an area's tint or an ink. */
  color?: string;
  /** It points along the line of text, so it flips in right-to-left languages. */
  mirrored?: boolean;
}

/** A decorative icon in the theme's line weight. The control around it carries the name. */
export function Glyph({ icon: Icon, size = 22, tone = 'text', color, mirrored }: GlyphProps): ReactNode {
  const { theme, isRtl } = useLook();
  return (
    <View aria-hidden style={mirrored && isRtl ? MIRRORED : undefined}>
      <Icon size={size} color={color ?? toneColor(theme.colors, tone)} strokeWidth={theme.iconWeight} />
    </View>
  );
}

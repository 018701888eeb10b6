import { Sparkles, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Area } from '@/core/kinds/areas';
import { useThemeTokens } from '@/theme';
import { AREA_ICONS } from './areaIcons';
import { Entrance } from './Entrance';
import { Glyph } from './Glyph';
import { Picture } from './Picture';

/** The theme's picture of an empty place, bearing `icon` or the area's own. */
export function EmptyDrawing({ area, icon }: { area?: Area; icon?: LucideIcon }): ReactNode {
  const { emptyDrawing } = useThemeTokens();
  const { x, y, size, turn, color } = emptyDrawing.emblem;
  return (
    <Entrance aria-hidden>
      <Picture illustration={emptyDrawing} />
      <View
        className="absolute inset-0 items-center justify-center"
        style={{
          transform: [
            { translateX: x - emptyDrawing.width / 2 },
            { translateY: y - emptyDrawing.height / 2 },
            { rotate: `${turn}deg` },
          ],
        }}
      >
        <Glyph icon={icon ?? (area ? AREA_ICONS[area] : Sparkles)} size={size} color={color} />
      </View>
    </Entrance>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import type { Drawing } from '@/core/drawing';
import type { Brush } from '@/core/drawing/hand';
import { scaleToFit } from '@/core/drawing/points';
import { useThemeTokens } from '@/theme';
import { BrushTrays } from './BrushTrays';
import { DrawingSurface } from './DrawingSurface';
import { useSize } from './useSize';

/** The whole page, as large as it fits, over its tools. */
export function DrawingPad({ drawing, onChange }: { drawing: Drawing; onChange(drawing: Drawing): void }) {
  const { shadows } = useThemeTokens();
  const [brush, setBrush] = useState<Brush>({ tool: 'pen', color: 'ink', width: 6 });
  const [room, onLayout] = useSize();
  return (
    <View className="flex-1">
      <View className="m-2 flex-1 items-center justify-center" onLayout={onLayout}>
        {room && (
          <View
            className="absolute border border-hairline"
            style={{ width: drawing.width * scaleToFit(drawing, room), boxShadow: shadows.card }}
          >
            <DrawingSurface drawing={drawing} onChange={onChange} {...brush} />
          </View>
        )}
      </View>
      <BrushTrays brush={brush} onChange={setBrush} />
    </View>
  );
}

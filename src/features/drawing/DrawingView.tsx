import { View } from 'react-native';
import type { Drawing } from '@/core/drawing';
import { useThemeTokens } from '@/theme';
import { StrokeLayer } from './StrokeLayer';

/** A drawing on its paper, as wide as its parent. */
export function DrawingView({ drawing }: { drawing: Drawing }) {
  const { canvas } = useThemeTokens().content;
  return (
    <View
      style={{ width: '100%', aspectRatio: drawing.width / drawing.height, backgroundColor: canvas.paper }}
    >
      <StrokeLayer {...drawing} palette={canvas} />
    </View>
  );
}

import { View } from 'react-native';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { showingAll } from '@/core/boards/camera';
import type { PreviewOf } from '@/core/kinds';
import { useThemeTokens } from '@/theme';
import { GlimpseView } from '../drawing/GlimpseView';
import { useSize } from '../drawing/useSize';
import { frameOnScreen, frameStyle } from './placement';
import { TextCard } from './TextCard';

export function BoardPreview({
  item,
  preview: { tiles },
}: {
  item: { id: string };
  preview: PreviewOf<'board'>;
}) {
  const { board } = useThemeTokens().content;
  const [size, onLayout] = useSize();
  const camera = size && showingAll(tiles, size);
  return (
    <Unmirrored
      aria-hidden
      className="h-40 overflow-hidden rounded-control"
      style={{ backgroundColor: board.ground }}
      onLayout={onLayout}
    >
      {camera &&
        tiles.map(({ face, ...tile }, at) => {
          const frame = frameOnScreen(tile, camera);
          return (
            <View key={at} style={frameStyle(frame)}>
              {'text' in face ? (
                <TextCard text={face.text} w={frame.w} h={frame.h} />
              ) : (
                <GlimpseView itemId={item.id} glimpse={face} />
              )}
            </View>
          );
        })}
    </Unmirrored>
  );
}

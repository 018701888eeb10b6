import { View } from 'react-native';
import type { PreviewOf } from '@/core/kinds';
import { MiniatureView } from '../drawing/MiniatureView';

export function SketchPreview({ preview }: { preview: PreviewOf<'sketch'> }) {
  return (
    <View className="min-h-28 flex-1 overflow-hidden">
      <MiniatureView miniature={preview} />
    </View>
  );
}

import { View } from 'react-native';
import type { PreviewOf } from '@/core/kinds';
import { PREVIEW_PANELS } from '@/core/storyboards/kind';
import { GlimpseView } from '../drawing/GlimpseView';
import { Viewfinder } from './PanelPicture';
import { Totals } from './Totals';

export function StoryboardPreview({
  item,
  preview,
}: {
  item: { id: string };
  preview: PreviewOf<'storyboard'>;
}) {
  return (
    <View className="gap-2">
      <View className="max-w-lg flex-row">
        {preview.opening.map((glimpse, at) => (
          <View key={at} className="pe-1.5" style={{ width: `${100 / PREVIEW_PANELS}%` }}>
            <Viewfinder>{glimpse && <GlimpseView itemId={item.id} glimpse={glimpse} />}</Viewfinder>
          </View>
        ))}
      </View>
      <Totals count={preview.count} runningTimeMs={preview.runningTimeMs} />
    </View>
  );
}

import { MoveDiagonal2, RotateCw } from 'lucide-react-native';
import { View } from 'react-native';
import { Glyph } from '@/components/ui';
import type { Camera } from '@/core/boards/camera';
import { handlesOf } from '@/core/boards/gesture';
import type { Frame } from '@/core/boards/schema';
import { useThemeTokens } from '@/theme';
import { frameOnScreen, frameStyle } from './placement';

const KNOB = 28;

/** The outline and handles, which keep their size at any zoom. */
export function Selection({ frame, camera }: { frame: Frame; camera: Camera }) {
  const color = useThemeTokens().content.board.handle;
  const { resize, rotate } = handlesOf(frame, camera);
  const knobs = [
    { id: 'resize-handle', at: resize, icon: MoveDiagonal2 },
    { id: 'rotate-handle', at: rotate, icon: RotateCw },
  ];
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View style={[frameStyle(frameOnScreen(frame, camera)), { borderWidth: 2, borderColor: color }]} />
      {knobs.map(({ id, at, icon }) => (
        <View
          key={id}
          testID={id}
          className="items-center justify-center rounded-full border-2 bg-card"
          style={[frameStyle({ ...at, w: KNOB, h: KNOB, rot: frame.rot }), { borderColor: color }]}
        >
          <Glyph icon={icon} size={14} />
        </View>
      ))}
    </View>
  );
}

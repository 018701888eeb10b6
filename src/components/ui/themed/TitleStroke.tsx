import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from '@/theme/look';
import { STROKE_HEIGHT } from '@/theme/types';
import { MIRRORED } from './mirrored';
import { Picture } from './Picture';

/** The theme's own line under a title. */
export function TitleStroke({ width, scale = 1 }: { width: number; scale?: number }): ReactNode {
  const { theme, isRtl } = useLook();
  const drawnWidth = width / scale;
  return (
    <View aria-hidden style={[{ width }, isRtl && MIRRORED]}>
      <Picture
        illustration={{ width: drawnWidth, height: STROKE_HEIGHT, marks: theme.titleStroke(drawnWidth) }}
        scale={scale}
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { Picture } from './Picture';

/** How the theme shows that something is shut away. */
export function LockDrawing({ scale }: { scale?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Picture illustration={useTheme().lockDrawing} scale={scale} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useThemeTokens } from '@/theme';
import { Entrance } from './Entrance';
import { Picture } from './Picture';

/** How the theme shows that something is shut away. */
export function LockDrawing({ scale }: { scale?: number }): ReactNode {
  return (
    <Entrance aria-hidden>
      <Picture illustration={useThemeTokens().lockDrawing} scale={scale} />
    </Entrance>
  );
}

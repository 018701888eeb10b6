import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import type { VisualKind } from '@/device/pickers';
import { DropTarget, type FrameProps } from '../files/DropTarget';
import { rememberAlbum } from './useAlbumOrder';

function AlbumFrame({ kind, folderId, children }: FrameProps & { kind: VisualKind }): ReactNode {
  useFocusEffect(useCallback(() => rememberAlbum(folderId), [folderId]));
  return (
    <DropTarget kind={kind} folderId={folderId}>
      {children}
    </DropTarget>
  );
}

export const ImagesFrame = (props: FrameProps): ReactNode => <AlbumFrame kind="image" {...props} />;
export const VideosFrame = (props: FrameProps): ReactNode => <AlbumFrame kind="video" {...props} />;

import { Camera, Import, Video } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { hasCamera, pickFromCamera, pickFromPhotos, type VisualKind } from '@/device/pickers';
import type { AreaUi, CreateAction } from '../areas/types';
import { startImport } from '../files/importQueue';
import { ImagesFrame, VideosFrame } from './AlbumFrame';
import { AlbumTile } from './AlbumTile';
import { AlbumViewer } from './AlbumViewer';

const CAMERA = {
  image: { label: 'albums.takePhoto', icon: Camera },
  video: { label: 'albums.recordVideo', icon: Video },
} as const;

function useAlbumActions(kind: VisualKind, folderId: string | null): CreateAction[] {
  const { t } = useTranslation();
  const fromLibrary: CreateAction = {
    label: t('common.import'),
    icon: Import,
    run: () => startImport(pickFromPhotos(kind, true), { kind, folderId }),
  };
  const fromCamera: CreateAction = {
    label: t(CAMERA[kind].label),
    icon: CAMERA[kind].icon,
    run: () => startImport(pickFromCamera(kind), { kind, folderId }),
  };
  return hasCamera ? [fromLibrary, fromCamera] : [fromLibrary];
}

const kindUi = { Preview: AlbumTile, Editor: AlbumViewer };

export const imagesArea: AreaUi = {
  layout: 'grid',
  useCreateActions: (folderId) => useAlbumActions('image', folderId),
  kinds: { image: kindUi },
  ListFrame: ImagesFrame,
};

export const videosArea: AreaUi = {
  layout: 'grid',
  useCreateActions: (folderId) => useAlbumActions('video', folderId),
  kinds: { video: kindUi },
  ListFrame: VideosFrame,
};

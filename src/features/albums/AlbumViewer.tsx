import { router, useFocusEffect } from 'expo-router';
import { FolderPlus } from 'lucide-react-native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLayers } from '@/components/ui/sheets/layers';
import { KINDS } from '@/core/kinds';
import { onPagingKeys } from '@/device/pagingKeys';
import type { VisualKind } from '@/device/pickers';
import { useFormat } from '@/i18n/useFormat';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { ExportButton, useOpenFile } from '../files/openFile';
import { ImagePreview, VideoPreview } from '../files/previews';
import { AlbumsSheet } from './AlbumsSheet';
import { Pager } from './Pager';
import { useAlbumOrder } from './useAlbumOrder';

export function AlbumViewer({ editor }: { editor: ItemEditor<VisualKind> }): ReactNode {
  const { t } = useTranslation();
  const { isRtl, number } = useFormat();
  const file = useOpenFile(editor);
  const { area } = KINDS[editor.kind];
  const order = useAlbumOrder(area, editor);
  const at = order.indexOf(editor.id);
  const covered = useHasLayers();
  const [choosingAlbums, setChoosingAlbums] = useState(false);

  const step = useCallback(
    (by: number): void => {
      const id = at >= 0 && order[at + by];
      if (id) router.setParams({ id });
    },
    [at, order],
  );
  useFocusEffect(
    useCallback(
      () => (covered ? undefined : onPagingKeys((rightwards) => step(isRtl ? -rightwards : rightwards))),
      [covered, isRtl, step],
    ),
  );

  return (
    <EditorFrame
      editor={editor}
      actions={<ExportButton file={file} />}
      // A protected item shows in no other album.
      menu={
        editor.entry?.protected
          ? []
          : [{ label: t('albums.albums'), icon: FolderPlus, onPress: () => setChoosingAlbums(true) }]
      }
    >
      {editor.kind === 'image' ? (
        <ImagePreview file={file} onSwipe={(rightwards) => step(rightwards === isRtl ? 1 : -1)} />
      ) : (
        <VideoPreview file={file} />
      )}
      <View className="py-1.5">
        <Pager
          label={at < 0 ? '' : t('albums.position', { current: number(at + 1), total: number(order.length) })}
          at={at}
          total={order.length}
          onStep={step}
        />
      </View>
      {choosingAlbums && <AlbumsSheet editor={editor} area={area} onClose={() => setChoosingAlbums(false)} />}
    </EditorFrame>
  );
}

import { ExternalLink } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Blank, Label, Notice, Sheetlet } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { unplayableError } from '@/core/albums/codec';
import { TEXT_PREVIEW_BYTES, readText } from '@/core/files/text';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { useThemeTokens } from '@/theme';
import { AttachmentVideo } from '../albums/AttachmentVideo';
import { ZoomableImage } from '../albums/ZoomableImage';
import { exportFile, type OpenFile } from './openFile';

export interface PreviewProps {
  file: OpenFile;
}

export function NoPreview({ file, reason }: PreviewProps & { reason?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView className="flex-1 bg-card" contentContainerClassName="grow">
      <Blank
        area={file.video ? 'videos' : 'files'}
        title={reason ?? t('files.noPreview')}
        hint={t('files.openInHint')}
        action={{ label: t('files.openIn'), icon: ExternalLink, onPress: () => exportFile(file) }}
      />
    </ScrollView>
  );
}

export function ImagePreview(props: PreviewProps & { onSwipe?(rightwards: boolean): void }): ReactNode {
  const { file, onSwipe } = props;
  return (
    <ZoomableImage
      key={file.attachmentId}
      itemId={file.itemId}
      file={file}
      label={file.name}
      fallback={<NoPreview file={file} />}
      onSwipe={onSwipe}
    />
  );
}

export function VideoPreview({ file }: PreviewProps): ReactNode {
  const { viewer } = useThemeTokens().content;
  const reason = errorMessage(unplayableError(file.video?.codec ?? null));
  return (
    <View className="flex-1" style={{ backgroundColor: viewer.ground }}>
      <AttachmentVideo
        itemId={file.itemId}
        attachmentId={file.attachmentId}
        label={file.name}
        fallback={<NoPreview file={file} reason={reason} />}
      />
    </View>
  );
}

export function AudioPreview({ file }: PreviewProps): ReactNode {
  return (
    <View className="flex-1">
      <AttachmentVideo
        audioOnly
        itemId={file.itemId}
        attachmentId={file.attachmentId}
        label={file.name}
        fallback={<NoPreview file={file} />}
      />
    </View>
  );
}

/** HTML is shown as its source, so none of it runs or loads. */
export function TextPreview({ file }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { itemId, attachmentId, size } = file;
  const cut = size > TEXT_PREVIEW_BYTES;
  const { data, error } = useWorkspaceQuery(['file-text', itemId, attachmentId], async () =>
    readText(await workspace.media.read(itemId, attachmentId, 0, Math.min(size, TEXT_PREVIEW_BYTES)), cut),
  );

  if (error) return <NoPreview file={file} reason={errorMessage(error)} />;
  return (
    <ScrollView
      tabIndex={0}
      contentContainerClassName="w-full max-w-3xl gap-3 self-center px-[18px] pb-4 pt-3"
    >
      {data?.garbled && <Notice tone="info" message={t('files.otherEncoding')} />}
      <Sheetlet className="p-5">
        <Label userText selectable>
          {data?.text}
        </Label>
      </Sheetlet>
      {cut && <Notice tone="info" message={t('files.previewCut')} />}
    </ScrollView>
  );
}

import type { ReactNode } from 'react';
import { formatOf } from '@/core/files/fileType';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { SealBar } from '../seal/SealBar';
import { ExportButton, useOpenFile } from './openFile';
import { PdfPreview } from './PdfPreview';
import { AudioPreview, ImagePreview, NoPreview, TextPreview, VideoPreview } from './previews';

const PREVIEWS = {
  image: ImagePreview,
  video: VideoPreview,
  audio: AudioPreview,
  text: TextPreview,
  pdf: PdfPreview,
  other: NoPreview,
};

export function FileViewer({ editor }: { editor: ItemEditor<'file'> }): ReactNode {
  const file = useOpenFile(editor);
  const { receipt } = editor.payload;
  const format = formatOf(file.mime);
  // MP4 and WebM also hold sound alone.
  const soundOnly = format === 'video' && !file.picture && !file.video?.codec;
  const Preview = PREVIEWS[soundOnly ? 'audio' : format];

  return (
    <EditorFrame editor={editor} actions={<ExportButton file={file} />}>
      {receipt && <SealBar file={file} receipt={receipt} />}
      <Preview key={file.attachmentId} file={file} />
    </EditorFrame>
  );
}

import { Share } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import type { ImportKind } from '@/core/files/examine';
import type { StoredFile } from '@/core/files/stored';
import { safeFileName } from '@/core/media/names';
import { workspace } from '@/device/connection';
import { shareUrl } from '@/device/share';
import type { ItemEditor } from '../editor/types';

/** An image, a video or a file that is open on screen. */
export interface OpenFile extends StoredFile {
  itemId: string;
  /** What it is called outside the app. */
  name: string;
}

export function useOpenFile({
  id,
  title,
  payload,
}: Pick<ItemEditor<ImportKind>, 'id' | 'title' | 'payload'>): OpenFile {
  const { t } = useTranslation();
  return {
    ...payload,
    itemId: id,
    name: safeFileName(title.trim() || t('common.untitled'), payload.extension),
  };
}

/** Hands the original bytes to the share sheet, which also lists the apps that open them. */
export function exportFile({ itemId, attachmentId, name, mime }: OpenFile): void {
  workspace.media
    .url(itemId, attachmentId, name)
    .then((url) => shareUrl(url, { name, mime }))
    .catch(reportError);
}

export function ExportButton({ file }: { file: OpenFile }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={Share} label={t('common.export')} onPress={() => exportFile(file)} />;
}

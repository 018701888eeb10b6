import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Area } from '@/core/kinds/areas';
import { workspace } from '@/device/connection';
import { NameDialog } from './NameDialog';

export function NewFolderDialog({
  area,
  parentId,
  onClose,
}: {
  area: Area;
  parentId: string | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  async function create(name: string): Promise<boolean> {
    await workspace.library.createFolder({ area, parentId, name });
    return true;
  }
  return (
    <NameDialog
      isFolder
      title={t('library.newFolder')}
      submitLabel={t('library.create')}
      onSubmit={create}
      onClose={onClose}
    />
  );
}

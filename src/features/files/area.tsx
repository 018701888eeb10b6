import { Import } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { pickFiles } from '@/device/pickers';
import type { AreaUi, CreateAction } from '../areas/types';
import { DropTarget } from './DropTarget';
import { FileCard } from './FileCard';
import { FileViewer } from './FileViewer';
import { startImport } from './importQueue';

function useCreateActions(folderId: string | null): CreateAction[] {
  const { t } = useTranslation();
  const run = (): void => startImport(pickFiles({ multiple: true }), { kind: 'file', folderId });
  return [{ label: t('common.import'), icon: Import, run }];
}

export const filesArea: AreaUi = {
  layout: 'list',
  useCreateActions,
  kinds: { file: { Preview: FileCard, Editor: FileViewer } },
  ListFrame: (props) => <DropTarget kind="file" {...props} />,
};

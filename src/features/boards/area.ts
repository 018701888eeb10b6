import { Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { AreaUi } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { BoardEditor } from './BoardEditor';
import { BoardPreview } from './BoardPreview';

export const boardsArea: AreaUi = {
  layout: 'list',
  useCreateActions(folderId) {
    const { t } = useTranslation();
    return [{ label: t('boards.new'), icon: Plus, run: () => openNewItem('board', folderId) }];
  },
  kinds: { board: { Preview: BoardPreview, Editor: BoardEditor, blank: () => ({ elements: [] }) } },
};

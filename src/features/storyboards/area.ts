import { Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { AreaUi } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { StoryboardEditor } from './StoryboardEditor';
import { StoryboardPreview } from './StoryboardPreview';

export const storyboardsArea: AreaUi = {
  layout: 'list',
  useCreateActions(folderId) {
    const { t } = useTranslation();
    return [{ label: t('storyboards.new'), icon: Plus, run: () => openNewItem('storyboard', folderId) }];
  },
  kinds: {
    storyboard: { Preview: StoryboardPreview, Editor: StoryboardEditor, blank: () => ({ panels: [] }) },
  },
};

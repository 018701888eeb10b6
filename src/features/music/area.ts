import { Music } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { blankSequence } from '@/core/music/sequence';
import type { AreaUi, CreateAction } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { SequenceEditor } from './SequenceEditor';
import { SequencePreview } from './SequencePreview';

function useCreateActions(folderId: string | null): CreateAction[] {
  const { t } = useTranslation();
  return [{ label: t('music.new'), icon: Music, run: () => openNewItem('sequence', folderId) }];
}

export const musicArea: AreaUi = {
  layout: 'list',
  useCreateActions,
  kinds: { sequence: { Preview: SequencePreview, Editor: SequenceEditor, blank: blankSequence } },
};

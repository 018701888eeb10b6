import { NotebookPen } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { BLANK_DOC } from '@/core/notes/document';
import type { AreaUi } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { NoteEditor } from './NoteEditor';
import { NotePreview } from './NotePreview';

export const notesArea: AreaUi = {
  layout: 'list',
  useCreateActions(folderId) {
    const { t } = useTranslation();
    return [{ label: t('notes.new'), icon: NotebookPen, run: () => openNewItem('note', folderId) }];
  },
  kinds: {
    note: {
      Preview: NotePreview,
      Editor: NoteEditor,
      blank: () => ({ doc: BLANK_DOC, attachments: [] }),
    },
  },
};

import { Table } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { blankTable } from '@/core/tables/table';
import type { AreaUi } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { TableEditor } from './TableEditor';
import { TablePreview } from './TablePreview';

export const tablesArea: AreaUi = {
  layout: 'list',
  useCreateActions(folderId) {
    const { t } = useTranslation();
    return [{ label: t('tables.new'), icon: Table, run: () => openNewItem('table', folderId) }];
  },
  kinds: { table: { Preview: TablePreview, Editor: TableEditor, blank: blankTable } },
};

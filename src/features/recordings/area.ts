import { Mic } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import type { AreaUi, CreateAction } from '../areas/types';
import { startTake } from './recorder';
import { RecordingEditor } from './RecordingEditor';
import { RecordingPreview } from './RecordingPreview';

function useCreateActions(folderId: string | null): CreateAction[] {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    {
      label: t('recordings.new'),
      icon: Mic,
      run: () => startTake(format.dateTime(Date.now()), { folderId }),
    },
  ];
}

export const recordingsArea: AreaUi = {
  layout: 'list',
  useCreateActions,
  kinds: { recording: { Preview: RecordingPreview, Editor: RecordingEditor } },
};

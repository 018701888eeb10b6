import { History, Share } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { isEdited, totalLength, unedited, type Edits } from '@/core/audio/edits';
import { safeFileName } from '@/core/media/names';
import { workspace } from '@/device/connection';
import { shareUrl } from '@/device/share';
import { HistoryButtons } from '../drawing/HistoryButtons';
import { usePayloadHistory } from '../drawing/usePayloadHistory';
import { EditorScreen } from '../editor/EditorScreen';
import type { ItemEditor } from '../editor/types';
import { EditTools } from './EditTools';
import { RecordingDeck } from './RecordingDeck';
import { TrimTimes } from './TrimTimes';
import { useTypedTrim } from './useTypedTrim';

export function RecordingEditor({ editor }: { editor: ItemEditor<'recording'> }): ReactNode {
  const { t } = useTranslation();
  const history = usePayloadHistory(editor);
  const [exporting, setExporting] = useState(false);
  const { edits, durationMs } = editor.payload;

  function edit(changes: Partial<Edits>, run?: string): void {
    history.update((recording) => ({ ...recording, edits: { ...recording.edits, ...changes } }), run);
  }
  const typed = useTypedTrim(edits.trim, totalLength(edits.kept), (trim) => edit({ trim }, 'typing'));

  function exportWav(): void {
    const name = safeFileName(editor.title || t('common.untitled'), 'wav');
    setExporting(true);
    workspace.audio
      .recordingUrl(editor.id, editor.payload, name)
      .then((url) => shareUrl(url, { name, mime: 'audio/wav' }))
      .catch(reportError)
      .finally(() => setExporting(false));
  }

  return (
    <EditorScreen editor={editor} actions={<HistoryButtons history={history} />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-3xl gap-4 self-center px-[18px] pb-8 pt-2"
      >
        <RecordingDeck itemId={editor.id} recording={editor.payload} onTrim={(trim) => edit({ trim })} />
        <TrimTimes typed={typed} />
        <EditTools edits={edits} hasRange={!typed.error} onChange={edit} />
        <View className="flex-row flex-wrap justify-between gap-3 border-t border-hairline pt-4">
          <Button
            variant="quiet"
            icon={History}
            label={t('recordings.revert')}
            disabled={!isEdited(edits, durationMs)}
            onPress={() => edit(unedited(durationMs))}
          />
          <Button
            variant="secondary"
            icon={Share}
            label={t('common.export')}
            busy={exporting}
            onPress={exportWav}
          />
        </View>
      </ScrollView>
    </EditorScreen>
  );
}

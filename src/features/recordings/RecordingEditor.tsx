import { History, Share } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { isEdited, totalLength, unedited, type Edits } from '@/core/audio/edits';
import { safeFileName } from '@/core/media/names';
import { workspace } from '@/device/connection';
import { shareUrl } from '@/device/share';
import { HistoryButtons } from '../editor/HistoryButtons';
import { usePayloadHistory } from '../editor/usePayloadHistory';
import { EditorFrame } from '../editor/EditorFrame';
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

  /** "Save trim" has to mean saved, so a tool does not wait for the autosave. */
  function applyTool(next: Edits): void {
    edit(next);
    editor.flush().catch(reportError);
  }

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
    <EditorFrame
      editor={editor}
      actions={
        <IconButton
          icon={Share}
          label={t('common.export')}
          disabled={exporting}
          aria-busy={exporting}
          onPress={exportWav}
        />
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-3xl gap-4 self-center px-[18px] pb-8 pt-2"
      >
        <RecordingDeck itemId={editor.id} recording={editor.payload} onTrim={(trim) => edit({ trim })} />
        <TrimTimes typed={typed} />
        <EditTools edits={edits} hasRange={!typed.error} onChange={applyTool} />
        <View className="flex-row flex-wrap items-center border-t border-hairline pt-3">
          <HistoryButtons history={history} />
          <Button
            className="ms-auto"
            variant="quiet"
            icon={History}
            label={t('recordings.revert')}
            disabled={!isEdited(edits, durationMs)}
            onPress={() => edit(unedited(durationMs))}
          />
        </View>
      </ScrollView>
    </EditorFrame>
  );
}

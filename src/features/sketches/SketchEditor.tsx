import { Share } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { reportError, toast } from '@/components/ui/feedback';
import { sketchToPng } from '@/core/sketches/png';
import { breathe } from '@/device/breathe';
import { shareBytes } from '@/device/share';
import { EXPORT_CANVAS } from '@/theme';
import { DrawingPad } from '../drawing/DrawingPad';
import { HistoryButtons } from '../editor/HistoryButtons';
import { usePayloadHistory } from '../editor/usePayloadHistory';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';

export function SketchEditor({ editor }: { editor: ItemEditor<'sketch'> }) {
  const { t } = useTranslation();
  const history = usePayloadHistory(editor);

  async function exportPng() {
    toast(t('sketches.exporting'));
    const png = await sketchToPng(editor.payload, EXPORT_CANVAS, breathe);
    await shareBytes(png, { name: `${editor.title || t('common.untitled')}.png`, mime: 'image/png' });
  }

  return (
    <EditorFrame
      editor={editor}
      actions={<HistoryButtons history={history} />}
      menu={[
        { label: t('sketches.exportPng'), icon: Share, onPress: () => void exportPng().catch(reportError) },
      ]}
    >
      <DrawingPad drawing={editor.payload} onChange={history.change} />
    </EditorFrame>
  );
}

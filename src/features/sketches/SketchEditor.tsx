import { Share } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { reportError, toast } from '@/components/ui/feedback';
import { sketchToPng } from '@/core/sketches/png';
import type { Breathe } from '@/core/sketches/raster';
import { shareBytes } from '@/device/share';
import { EXPORT_CANVAS } from '@/theme';
import { DrawingPad } from '../drawing/DrawingPad';
import { HistoryButtons } from '../editor/HistoryButtons';
import { usePayloadHistory } from '../editor/usePayloadHistory';
import { EditorScreen } from '../editor/EditorScreen';
import type { ItemEditor } from '../editor/types';

const SLICE_MS = 30;

function breather(): Breathe {
  let since = Date.now();
  return async () => {
    if (Date.now() - since < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = Date.now();
  };
}

export function SketchEditor({ editor }: { editor: ItemEditor<'sketch'> }) {
  const { t } = useTranslation();
  const history = usePayloadHistory(editor);

  async function exportPng() {
    toast(t('sketches.exporting'));
    const png = await sketchToPng(editor.payload, EXPORT_CANVAS, breather());
    await shareBytes(png, { name: `${editor.title || t('common.untitled')}.png`, mime: 'image/png' });
  }

  return (
    <EditorScreen
      editor={editor}
      actions={<HistoryButtons history={history} />}
      menu={[
        { label: t('sketches.exportPng'), icon: Share, onPress: () => void exportPng().catch(reportError) },
      ]}
    >
      <DrawingPad drawing={editor.payload} onChange={history.change} />
    </EditorScreen>
  );
}

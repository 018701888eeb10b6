import { Check, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop, IconButton, Label, Layer } from '@/components/ui';
import { confirm } from '@/components/ui/feedback';
import { blankDrawing, type Drawing } from '@/core/drawing';
import { DrawingPad } from './DrawingPad';
import { HistoryButtons } from '../editor/HistoryButtons';
import { useKeepOnLeaving } from './useKeepOnLeaving';
import { useHistory } from '@/hooks/useHistory';

interface DrawingDialogProps {
  open: boolean;
  title: string;
  /** What it opens on; a blank page by default. */
  drawing?: Drawing;
  /** Called only with a drawing that has changed, and followed by `onClose`. */
  onDone(drawing: Drawing): void;
  onClose(): void;
}

function OpenPad({ title, drawing: given, onDone, onClose }: DrawingDialogProps) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [original] = useState(given ?? blankDrawing());
  const [drawing, setDrawing] = useState(original);
  const history = useHistory(drawing, setDrawing);
  const changed = drawing !== original;

  function keep() {
    if (changed) onDone(drawing);
    onClose();
  }

  async function leave() {
    const question = { title: t('drawing.discardTitle'), confirmLabel: t('drawing.discard'), danger: true };
    if (!changed || (await confirm(question))) onClose();
  }

  useKeepOnLeaving(changed, keep);

  return (
    <Layer label={title} onClose={leave}>
      <Backdrop>
        <View
          className="flex-1"
          style={{ marginTop: top, marginBottom: bottom, marginHorizontal: Math.max(left, right) }}
        >
          <View className="flex-row items-center gap-1 pe-3 ps-2 pt-3">
            <IconButton icon={X} label={t('common.cancel')} onPress={leave} />
            <Label variant="title" numberOfLines={1} className="flex-1">
              {title}
            </Label>
            <HistoryButtons history={history} inDialog />
            <IconButton
              icon={Check}
              label={t('common.done')}
              tone="onAccent"
              className="bg-accent"
              onPress={keep}
            />
          </View>
          <DrawingPad drawing={drawing} onChange={history.change} />
        </View>
      </Backdrop>
    </Layer>
  );
}

/** A whole-screen pad with every tool, for ink that belongs to a note, a board or a storyboard. */
export function DrawingDialog(props: DrawingDialogProps) {
  return props.open ? <OpenPad {...props} /> : null;
}

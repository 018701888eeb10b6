import { Redo2, Undo2 } from 'lucide-react-native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useHasLayers } from '@/components/ui/sheets/layers';
import { onUndoKeys } from '@/device/undoKeys';

interface HistoryButtonsProps {
  history: { canUndo: boolean; canRedo: boolean; undo(): void; redo(): void };
  /** The keys of a screen rest while a dialog covers it; those of the dialog itself do not. */
  inDialog?: boolean;
}

export function HistoryButtons({ history: { canUndo, canRedo, undo, redo }, inDialog }: HistoryButtonsProps) {
  const { t } = useTranslation();
  const covered = useHasLayers() && !inDialog;
  useEffect(() => (covered ? undefined : onUndoKeys(undo, redo)), [covered, undo, redo]);
  return (
    <>
      <IconButton icon={Undo2} mirrored label={t('common.undo')} disabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo2} mirrored label={t('common.redo')} disabled={!canRedo} onPress={redo} />
    </>
  );
}

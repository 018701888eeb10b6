import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, Label } from '@/components/ui';
import { confirm, reportError } from '@/components/ui/feedback';
import { blankDrawing } from '@/core/drawing';
import { signatureFrom } from '@/core/seal/signature';
import { workspace } from '@/device/connection';
import { DrawingSurface } from '../drawing/DrawingSurface';

const BLANK = blankDrawing(800, 440);
const PEN_WIDTH = 8;

export function SignaturePad({
  onSaved,
  onClose,
}: {
  onSaved(id: string): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [drawing, setDrawing] = useState(BLANK);
  const blank = drawing.strokes.length === 0;
  const save = useMutation({
    mutationFn: () =>
      workspace.items.create({
        kind: 'signature',
        folderId: null,
        title: '',
        payload: signatureFrom(drawing.strokes),
      }),
    onSuccess: ({ id }) => onSaved(id),
    onError: reportError,
  });

  async function close(): Promise<void> {
    const question = { title: t('seal.discardSignature'), confirmLabel: t('seal.discard'), danger: true };
    if (blank || (await confirm(question))) onClose();
  }

  return (
    <Dialog
      open
      title={t('seal.newSignature')}
      onClose={close}
      actions={
        <>
          <Button
            variant="quiet"
            label={t('seal.clear')}
            disabled={blank}
            onPress={() => setDrawing(BLANK)}
          />
          <Button variant="quiet" label={t('common.cancel')} onPress={close} />
          <Button label={t('common.save')} disabled={blank} busy={save.isPending} onPress={save.mutate} />
        </>
      }
    >
      <Label tone="soft">{t('seal.drawHint')}</Label>
      <View className="overflow-hidden rounded-control border border-outline">
        <DrawingSurface drawing={drawing} onChange={setDrawing} tool="pen" color="ink" width={PEN_WIDTH} />
      </View>
    </Dialog>
  );
}

import { useMutation } from '@tanstack/react-query';
import { Maximize2, Minimize2, Stamp } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Button, IconButton, Label } from '@/components/ui';
import { confirm, reportError } from '@/components/ui/feedback';
import { fitInside } from '@/core/albums/pictures';
import type { Size } from '@/core/drawing/points';
import { titleFor } from '@/core/files/names';
import type { Item } from '@/core/library/types';
import { FIRST_PLACEMENT, keepOnPage, resized } from '@/core/seal/placement';
import type { PdfFacts } from '@/core/seal/types';
import { workspace } from '@/device/connection';
import { PdfPage, type PdfProps } from '@/device/pdf';
import { useFormat } from '@/i18n/useFormat';
import { EXPORT_CANVAS, useThemeTokens } from '@/theme';
import { Pager } from '../albums/Pager';
import { openItem } from '../editor/navigation';
import type { OpenFile } from '../files/openFile';
import { PlacementLayer } from './PlacementLayer';
import { SignatureShelf } from './SignatureShelf';

interface SigningDeskProps extends PdfFacts {
  file: OpenFile;
  pdf: PdfProps;
  signatures: Item<'signature'>[];
  onSealed(): void;
}

const SIZE_STEP = 1.2;

/** Chooses a signature, a page and a place, and seals. */
export function SigningDesk({
  file,
  pdf,
  pages,
  digitallySigned,
  signatures,
  onSealed,
}: SigningDeskProps): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { colors } = useThemeTokens();
  const window = useWindowDimensions();
  const [chosenId, setChosenId] = useState<string>();
  const [page, setPage] = useState(0);
  const [wanted, setWanted] = useState(FIRST_PLACEMENT);
  const [room, setRoom] = useState<Size | null>(null);

  const signature = signatures.find(({ id }) => id === chosenId) ?? signatures[0];
  const size = pages[page]!;
  const shown = room && fitInside(size, room);
  const placement = signature ? keepOnPage(wanted, signature.payload.box, size) : wanted;

  const seal = useMutation({
    mutationFn: (signatureId: string) =>
      workspace.seal.seal({
        itemId: file.itemId,
        signatureId,
        page,
        placement,
        title: titleFor(file.name, ` ${t('seal.copySuffix')}`),
        password: pdf.password,
      }),
    onError: reportError,
  });

  function openCopy(id: string): void {
    onSealed();
    openItem({ id, kind: 'file' });
  }

  async function sealWith(signatureId: string): Promise<void> {
    const question = {
      title: t('seal.seal'),
      message: t('seal.alreadySigned'),
      confirmLabel: t('seal.seal'),
    };
    if (!digitallySigned || (await confirm(question))) seal.mutate(signatureId, { onSuccess: openCopy });
  }

  function resize(factor: number): void {
    if (signature) setWanted(resized(placement, factor, signature.payload.box, size));
  }

  // On a window that lies on its side the controls stand beside the page, to leave it the whole height.
  const sideways = window.width > window.height;
  return (
    <View className={`w-full max-w-5xl flex-1 gap-3 self-center pb-3 ${sideways ? 'flex-row' : ''}`}>
      <View
        className="mx-[18px] flex-1 items-center justify-center"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {shown && (
          <View
            className="absolute"
            style={{
              ...shown,
              backgroundColor: EXPORT_CANVAS.paper,
              boxShadow: `0 0 0 1px ${colors.outline}`,
            }}
          >
            <PdfPage {...pdf} page={page} size={shown} />
            {signature && (
              <PlacementLayer
                signature={signature.payload}
                placement={placement}
                page={shown}
                onChange={setWanted}
              />
            )}
          </View>
        )}
      </View>
      <ScrollView
        className={`grow-0 ${sideways ? 'w-[360px]' : ''}`}
        contentContainerClassName={`grow justify-center ${sideways ? 'gap-5' : 'gap-2'}`}
      >
        <Label variant="small" tone="soft" className="px-[18px] text-center">
          {t('seal.placeHint')}
        </Label>
        <SignatureShelf signatures={signatures} chosenId={signature?.id} onChoose={setChosenId} />

        <View className="flex-row flex-wrap items-center justify-center gap-x-6 gap-y-2 px-[18px]">
          <Pager
            label={t('seal.page', { current: number(page + 1), total: number(pages.length) })}
            at={page}
            total={pages.length}
            onStep={(step) => setPage(page + step)}
          />
          <View className="flex-row">
            <IconButton
              icon={Minimize2}
              label={t('seal.smaller')}
              disabled={!signature}
              onPress={() => resize(1 / SIZE_STEP)}
            />
            <IconButton
              icon={Maximize2}
              label={t('seal.larger')}
              disabled={!signature}
              onPress={() => resize(SIZE_STEP)}
            />
          </View>
          <Button
            icon={Stamp}
            label={t('seal.seal')}
            className="min-w-44"
            disabled={!signature}
            busy={seal.isPending}
            onPress={() => signature && sealWith(signature.id)}
          />
        </View>
      </ScrollView>
    </View>
  );
}

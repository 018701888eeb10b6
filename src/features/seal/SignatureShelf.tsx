import { Plus, Trash2 } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, IconButton, Touchable, arrowKeyProps } from '@/components/ui';
import { confirm, reportError } from '@/components/ui/feedback';
import type { Item } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';
import { SignatureInk } from './SignatureInk';
import { SignaturePad } from './SignaturePad';

interface SignatureShelfProps {
  /** Newest first. */
  signatures: Item<'signature'>[];
  chosenId: string | undefined;
  onChoose(id: string): void;
}

/** The saved signatures. With none yet, the pad opens at once. */
export function SignatureShelf({ signatures, chosenId, onChoose }: SignatureShelfProps): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { colors } = useThemeTokens();
  const [drawing, setDrawing] = useState(signatures.length === 0);

  async function remove(id: string): Promise<void> {
    const confirmed = await confirm({
      title: t('seal.deleteSignature'),
      message: t('seal.deleteSignatureHint'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!confirmed) return;
    await workspace.trash.add([id]);
    await workspace.trash.erase([id]);
  }

  const create = { icon: Plus, label: t('seal.newSignature'), onPress: () => setDrawing(true) };
  return (
    <View className="min-h-14 flex-row items-center justify-center gap-1 px-[18px]">
      {chosenId ? (
        <>
          <ScrollView horizontal className="shrink grow-0">
            <View
              role="radiogroup"
              aria-label={t('seal.signatures')}
              className="flex-row gap-2 p-1"
              {...arrowKeyProps('radio')}
            >
              {signatures.map(({ id, payload }, index) => (
                <Touchable
                  key={id}
                  role="radio"
                  label={t('seal.signature', { number: number(signatures.length - index) })}
                  selected={id === chosenId}
                  onPress={() => onChoose(id)}
                  className={`h-12 w-28 rounded-control px-3 py-1.5 ${id === chosenId ? 'border-2 border-accent bg-selected' : 'border border-outline bg-card'}`}
                >
                  <SignatureInk signature={payload} color={colors.text} />
                </Touchable>
              ))}
            </View>
          </ScrollView>
          <IconButton {...create} />
          <IconButton
            icon={Trash2}
            label={t('seal.deleteSignature')}
            onPress={() => remove(chosenId).catch(reportError)}
          />
        </>
      ) : (
        <Button {...create} />
      )}
      {drawing && (
        <SignaturePad
          onClose={() => setDrawing(false)}
          onSaved={(id) => {
            onChoose(id);
            setDrawing(false);
          }}
        />
      )}
    </View>
  );
}

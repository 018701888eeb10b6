import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop, Layer, Notice, ScreenHeader } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { workspace } from '@/device/connection';
import type { PdfProps } from '@/device/pdf';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { useThemeTokens } from '@/theme';
import type { OpenFile } from '../files/openFile';
import { SigningDesk } from './SigningDesk';

interface SignScreenProps {
  file: OpenFile;
  pdf: PdfProps;
  onClose(): void;
}

export function SignScreen({ file, pdf, onClose }: SignScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useThemeTokens();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const signatures = useWorkspaceQuery(['signatures'], () => workspace.items.ofKind('signature'));
  const facts = useWorkspaceQuery(
    ['pdf-facts', file.attachmentId],
    () => workspace.seal.inspect(file.itemId, pdf.password),
    // The stored bytes never change, so saving a signature need not parse them again.
    { staleTime: 'static' },
  );
  const error = facts.error ?? signatures.error;

  return (
    <Layer label={t('seal.sign')} onClose={onClose}>
      <Backdrop>
        <View style={{ flex: 1, marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }}>
          <ScreenHeader title={t('seal.sign')} back={onClose} />
          {facts.data && signatures.data ? (
            <SigningDesk
              file={file}
              pdf={pdf}
              {...facts.data}
              signatures={signatures.data}
              onSealed={onClose}
            />
          ) : (
            <View className="w-full max-w-xl flex-1 justify-center self-center p-[18px]">
              {error ? (
                <Notice tone="danger" message={errorMessage(error)} />
              ) : (
                <ActivityIndicator aria-label={t('seal.sign')} color={colors.accent} />
              )}
            </View>
          )}
        </View>
      </Backdrop>
    </Layer>
  );
}

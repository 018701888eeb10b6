import { Signature } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Field, Label } from '@/components/ui';
import { PdfDocument, type PdfProblem } from '@/device/pdf';
import { useMediaUrl } from '@/hooks/useMediaUrl';
import { SignScreen } from '../seal/SignScreen';
import { FileActions } from './FileActions';
import { NoPreview, type PreviewProps } from './previews';

function PasswordForm({ refused, onOpen }: { refused: boolean; onOpen(password: string): void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-sm grow justify-center gap-4 self-center p-6"
    >
      <Label variant="heading">{t('files.needsPassword')}</Label>
      <Field
        autoFocus
        secureTextEntry
        label={t('files.pdfPassword')}
        value={typed}
        error={refused && typed === '' ? t('seal.errors.wrongPassword') : null}
        onChangeText={setTyped}
        onSubmitEditing={() => onOpen(typed)}
      />
      <Button label={t('files.open')} disabled={typed === ''} onPress={() => onOpen(typed)} />
    </ScrollView>
  );
}

/** A PDF's own password is kept only while it is on screen. */
export function PdfPreview({ file }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const url = useMediaUrl(file.itemId, file.attachmentId);
  const [password, setPassword] = useState('');
  const [problem, setProblem] = useState<PdfProblem | null>(null);
  const [signing, setSigning] = useState(false);

  function open(typed: string): void {
    setPassword(typed);
    setProblem(null);
  }

  if (problem === 'damaged') return <NoPreview file={file} reason={t('seal.errors.damaged')} />;
  if (problem === 'password') return <PasswordForm refused={password !== ''} onOpen={open} />;
  const pdf = url && { url, password, onProblem: setProblem };
  return (
    <>
      <View className="flex-1">{pdf && <PdfDocument {...pdf} />}</View>
      <FileActions file={file}>
        <Button icon={Signature} label={t('seal.sign')} onPress={() => setSigning(true)} />
      </FileActions>
      {signing && pdf && <SignScreen file={file} pdf={pdf} onClose={() => setSigning(false)} />}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { ShieldCheck } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Label, Notice } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { uploadAttachment } from '@/core/media/upload';
import type { Receipt } from '@/core/seal/receipt';
import { workspace } from '@/device/connection';
import { pickFiles } from '@/device/pickers';
import type { OpenFile } from '../files/openFile';
import { ReceiptSheet } from './ReceiptSheet';

interface SealBarProps {
  file: OpenFile;
  receipt: Receipt;
}

interface Verdict {
  intact: boolean;
  /** Of the outside copy, when that is what was checked. */
  name?: string;
}

async function checkCopy({ file, receipt }: SealBarProps): Promise<Verdict | null> {
  const [copy] = await pickFiles();
  if (!copy) return null;
  try {
    if (copy.size !== file.size) return { intact: false, name: copy.name };
    // Staging has the core hash it natively, and keeps it encrypted meanwhile if the sealed copy is.
    const staged = await uploadAttachment(workspace.media, copy, { itemId: file.itemId, extension: 'pdf' });
    await workspace.media.abort(staged.id);
    return { intact: staged.sha256 === receipt.sealedSha256, name: copy.name };
  } finally {
    copy.discard();
  }
}

/** Above a sealed copy: checks it, or a copy from outside, against its receipt. */
export function SealBar({ file, receipt }: SealBarProps): ReactNode {
  const { t } = useTranslation();
  const [showingReceipt, setShowingReceipt] = useState(false);
  const check = useMutation({
    mutationFn: async (which: 'stored' | 'copy'): Promise<Verdict | null> =>
      which === 'copy' ? checkCopy({ file, receipt }) : { intact: await workspace.seal.verify(file.itemId) },
    onError: reportError,
  });
  const verdict = check.data;

  return (
    <View className="w-full max-w-xl gap-2 self-center px-[18px] pb-2">
      <View className="flex-row flex-wrap justify-center gap-1">
        <Button
          icon={ShieldCheck}
          label={t('seal.verify')}
          busy={check.isPending && check.variables === 'stored'}
          onPress={() => check.mutate('stored')}
        />
        <Button variant="quiet" label={t('seal.checkCopy')} onPress={() => check.mutate('copy')} />
        <Button variant="quiet" label={t('seal.receipt')} onPress={() => setShowingReceipt(true)} />
      </View>
      {verdict?.name && (
        <Label variant="small" tone="soft" userText numberOfLines={1}>
          {verdict.name}
        </Label>
      )}
      {verdict && (
        <Notice
          tone={verdict.intact ? 'success' : 'danger'}
          message={t(verdict.intact ? 'seal.intact' : 'seal.changed')}
        />
      )}
      {showingReceipt && (
        <ReceiptSheet fileName={file.name} receipt={receipt} onClose={() => setShowingReceipt(false)} />
      )}
    </View>
  );
}

import { utf8ToBytes } from '@noble/hashes/utils.js';
import { Share } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Label, Sheet } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { receiptText, type Receipt } from '@/core/seal/receipt';
import { shareBytes } from '@/device/share';
import { useFormat } from '@/i18n/useFormat';

interface ReceiptSheetProps {
  fileName: string;
  receipt: Receipt;
  onClose(): void;
}

export function ReceiptSheet({ fileName, receipt, onClose }: ReceiptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const facts = [
    [t('seal.originalHash'), receipt.originalSha256],
    [t('seal.sealedHash'), receipt.sealedSha256],
    [t('seal.device'), receipt.deviceId],
  ] as const;

  function exportReceipt(): void {
    const text = receiptText(receipt, fileName, [
      `${t('seal.receipt')}: ${receipt.id}`,
      `${t('seal.sealed')}: ${new Date(receipt.signedAt).toISOString()}`,
      ...facts.map(([label, value]) => `${label}: ${value}`),
      t('seal.notCertified'),
    ]);
    shareBytes(utf8ToBytes(text), { name: `${fileName}.receipt.txt`, mime: 'text/plain' }).catch(reportError);
  }

  return (
    <Sheet open title={t('seal.receipt')} onClose={onClose}>
      <Label>{t('seal.sealedOn', { date: dateTime(receipt.signedAt) })}</Label>
      {facts.map(([label, value]) => (
        <View key={label}>
          <Label variant="small" tone="soft">
            {label}
          </Label>
          <Label variant="small" selectable>
            {value}
          </Label>
        </View>
      ))}
      <Label variant="small" tone="soft">
        {t('seal.notCertified')}
      </Label>
      <Button icon={Share} label={t('seal.exportReceipt')} onPress={exportReceipt} />
    </Sheet>
  );
}

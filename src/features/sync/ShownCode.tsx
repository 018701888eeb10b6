import { RefreshCw } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Label, Sheetlet } from '@/components/ui';
import type { SyncStatus } from '@/core/sync/types';
import { FailureNotice } from './FailureNotice';
import { OwnAddresses } from './OwnAddresses';

export function ShownCode({ status, onRenew }: { status: SyncStatus; onRenew(): void }): ReactNode {
  const { t } = useTranslation();
  const { offer, addresses, listenFailure } = status;
  const failure = listenFailure ?? (offer?.state === 'failed' ? offer.failure : null);
  if (failure) {
    return (
      <View className="gap-2">
        <FailureNotice failure={failure} />
        <Button variant="secondary" icon={RefreshCw} label={t('sync.newCode')} onPress={onRenew} />
      </View>
    );
  }
  return (
    <Sheetlet role="group" aria-label={t('sync.code')} className="items-center gap-1 p-4">
      <Label variant="body" className="text-center">
        {t('sync.showCode')}
      </Label>
      <Label variant="display" tone="accent" selectable style={{ letterSpacing: 6 }}>
        {offer?.state === 'open' ? offer.code : '······'}
      </Label>
      <Label variant="small" tone="soft" className="text-center">
        {t('sync.codeLifetime')}
      </Label>
      <OwnAddresses addresses={addresses} />
    </Sheetlet>
  );
}

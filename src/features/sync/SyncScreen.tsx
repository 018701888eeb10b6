import { useMutation } from '@tanstack/react-query';
import { Plus, RefreshCw, Wifi } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Glyph, Label, Screen, SectionHeading, Sheetlet } from '@/components/ui';
import { toAppError } from '@/core/errors';
import type { SyncApi } from '@/core/sync/types';
import { workspace } from '@/device/connection';
import { DeviceList } from './DeviceList';
import { FailureNotice, mayNeedAddress } from './FailureNotice';
import { OwnAddresses } from './OwnAddresses';
import { PairDialog } from './PairDialog';
import { ProgressCard } from './ProgressCard';
import { ResultCard } from './ResultCard';
import { RetryAtAddress } from './RetryAtAddress';
import { useSyncStatus } from './useSyncStatus';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: status, error: statusError } = useSyncStatus();
  const [pairing, setPairing] = useState(false);
  const [addresses, setAddresses] = useState<Record<string, string>>({});
  const sync = useMutation({
    networkMode: 'always',
    mutationFn: (only: Parameters<SyncApi['run']>[0]) => workspace.sync.run(only),
  });
  const error = statusError ?? sync.error;
  const failure = error ? toAppError(error) : status?.listenFailure;
  const running = sync.isPending || Boolean(status?.progress);
  const needsPairing = status?.devices.length === 0;

  function pairNew(): void {
    sync.reset();
    setPairing(true);
  }

  return (
    <Screen scroll back title={t('sync.title')} caption={t('sync.caption')}>
      <Label variant="body" tone="soft" className="px-1.5">
        {t('sync.about')}
      </Label>
      <View className="flex-row flex-wrap gap-3">
        <Button
          className="grow"
          variant={needsPairing ? 'secondary' : 'primary'}
          icon={RefreshCw}
          label={t('sync.syncNow')}
          busy={running}
          onPress={() => sync.mutate(undefined)}
        />
        <Button
          className="grow"
          variant={needsPairing ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('sync.pairNew')}
          onPress={pairNew}
        />
      </View>
      {failure && <FailureNotice failure={failure} />}
      {status && (
        <>
          {status.progress && <ProgressCard progress={status.progress} />}
          {status.results.map((result) => (
            <ResultCard key={result.deviceId} result={result}>
              {result.failure && mayNeedAddress(result.failure) && !running && (
                <RetryAtAddress
                  address={addresses[result.deviceId] ?? ''}
                  onChange={(address) => setAddresses({ ...addresses, [result.deviceId]: address })}
                  onRetry={() =>
                    sync.mutate({ deviceId: result.deviceId, address: addresses[result.deviceId]?.trim() })
                  }
                />
              )}
            </ResultCard>
          ))}
          <SectionHeading>{t('sync.devices')}</SectionHeading>
          <DeviceList devices={status.devices} />
          <SectionHeading>{t('sync.thisDevice')}</SectionHeading>
          <Sheetlet className="flex-row items-center gap-3 px-5 py-4">
            <Glyph icon={Wifi} size={20} tone="soft" />
            <View className="flex-1">
              <Label variant="body" userText>
                {status.deviceName}
              </Label>
              <OwnAddresses addresses={status.addresses} />
            </View>
          </Sheetlet>
          {pairing && <PairDialog status={status} onClose={() => setPairing(false)} />}
        </>
      )}
    </Screen>
  );
}

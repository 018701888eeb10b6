import { MonitorSmartphone, Unlink } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyDrawing, IconButton, Label, ListRow, Sheetlet } from '@/components/ui';
import { confirm, reportError } from '@/components/ui/feedback';
import type { PairedDevice } from '@/core/sync/types';
import { workspace } from '@/device/connection';
import { useFormat } from '@/i18n/useFormat';

export function DeviceList({ devices }: { devices: PairedDevice[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  async function unpair({ id, name }: PairedDevice): Promise<void> {
    const confirmed = await confirm({
      title: t('sync.unpairNamed', { name }),
      message: t('sync.unpairMessage'),
      confirmLabel: t('sync.unpair'),
      danger: true,
    });
    if (confirmed) await workspace.sync.unpair(id);
  }

  if (devices.length === 0) {
    return (
      <View className="items-center gap-2">
        <EmptyDrawing icon={MonitorSmartphone} />
        <Label variant="body" tone="soft" className="text-center">
          {t('sync.noDevices')}
        </Label>
      </View>
    );
  }
  return (
    <Sheetlet className="px-3 py-2">
      {devices.map((device) => (
        <ListRow
          key={device.id}
          icon={MonitorSmartphone}
          label={device.name}
          detail={
            device.lastSyncAt === null
              ? t('sync.neverSynced')
              : t('sync.lastSync', { time: format.dateTime(device.lastSyncAt) })
          }
          trailing={
            <IconButton
              icon={Unlink}
              label={t('sync.unpairNamed', { name: device.name })}
              onPress={() => void unpair(device).catch(reportError)}
            />
          }
        />
      ))}
    </Sheetlet>
  );
}

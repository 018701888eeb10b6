import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Sheetlet } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import type { SyncProgress } from '@/core/sync/types';
import { workspace } from '@/device/connection';
import { Counts } from './Counts';

export function ProgressCard({ progress }: { progress: SyncProgress }): ReactNode {
  const { t } = useTranslation();
  const { stage, deviceName, fraction, sent, received } = progress;
  return (
    <Sheetlet className="gap-3 p-4">
      <ProgressBar label={t(`sync.${stage}`, { name: deviceName })} value={fraction} />
      <Counts sent={sent} received={received} />
      <Button
        variant="secondary"
        className="self-end"
        label={t('common.cancel')}
        onPress={() => void workspace.sync.cancel().catch(reportError)}
      />
    </Sheetlet>
  );
}

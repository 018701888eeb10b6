import { ArchiveRestore, Save } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button, ListRow, Notice, ProgressBar } from '@/components/ui';
import { confirm, errorMessage } from '@/components/ui/feedback';
import { restoreBackup } from '@/core/backup/restore';
import { AppError, hasCode } from '@/core/errors';
import { workspace } from '@/device/connection';
import { holdClose } from '@/device/lifecycle';
import { pickFiles } from '@/device/pickers';
import { shareUrl } from '@/device/share';
import { followJob } from '@/hooks/useJob';
import { useFormat } from '@/i18n/useFormat';

type BackupTask = 'export' | 'restore';
type Outcome = { tone: 'success' | 'danger'; message: string };

interface BackupState {
  running: { task: BackupTask; progress: number } | null;
  outcome: Outcome | null;
  cancelled: boolean;
}

/** Outside React: long work outlasts this screen and the app lock, and how it ended must still be told. */
const useBackup = create<BackupState>(() => ({ running: null, outcome: null, cancelled: false }));
const setRunning = (running: BackupState['running']): void => useBackup.setState({ running });
const setOutcome = (outcome: Outcome | null): void => useBackup.setState({ outcome });

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { running, outcome } = useBackup();

  async function save(): Promise<void> {
    const show = (progress: number): void => setRunning({ task: 'export', progress });
    show(0);
    const url = await followJob((jobId) => workspace.backup.export(jobId), show);
    await shareUrl(url, {
      name: `Creative Notes ${new Date().toLocaleDateString('sv')}.zip`,
      mime: 'application/zip',
    });
  }

  async function restore(): Promise<void> {
    const [file] = await pickFiles();
    if (!file) return;
    useBackup.setState({ cancelled: false });
    const allowClose = holdClose();
    const { restored, conflicts } = await restoreBackup(workspace, file, {
      shouldRevive: (count) =>
        confirm({
          title: t('backup.restore'),
          message: t('backup.deletedSince', { number: format.number(count) }),
          confirmLabel: t('backup.bringBack'),
        }),
      onProgress(done, total) {
        if (useBackup.getState().cancelled) throw new AppError('core.cancelled');
        setRunning({ task: 'restore', progress: done / total });
      },
    }).finally(() => {
      allowClose();
      file.discard();
    });
    setOutcome({
      tone: 'success',
      message: t('backup.restored', {
        restored: format.number(restored),
        conflicts: format.number(conflicts),
      }),
    });
  }

  function run(task: () => Promise<void>): void {
    setOutcome(null);
    task()
      .catch(
        (error: unknown) =>
          hasCode(error, 'core.cancelled') || setOutcome({ tone: 'danger', message: errorMessage(error) }),
      )
      .finally(() => setRunning(null));
  }

  if (running) {
    return (
      <>
        <ProgressBar label={t(`backup.${running.task}`)} value={running.progress} />
        {running.task === 'restore' && (
          <Button
            variant="quiet"
            label={t('common.cancel')}
            onPress={() => useBackup.setState({ cancelled: true })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <ListRow
        icon={Save}
        label={t('backup.export')}
        detail={t('backup.exportHint')}
        onPress={() => run(save)}
      />
      <ListRow
        icon={ArchiveRestore}
        label={t('backup.restore')}
        detail={t('backup.restoreHint')}
        onPress={() => run(restore)}
      />
      {outcome && <Notice {...outcome} />}
    </>
  );
}

import { ArchiveRestore, Save } from 'lucide-react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button, ListRow, Notice, ProgressBar } from '@/components/ui';
import { confirm, errorMessage, toast } from '@/components/ui/feedback';
import { restoreBackup } from '@/core/backup/restore';
import type { BackupGaps } from '@/core/backup/types';
import { AppError, hasCode } from '@/core/errors';
import { dayOf } from '@/core/workouts/days';
import { subscribe, workspace } from '@/device/connection';
import { holdClose } from '@/device/lifecycle';
import { pickFiles } from '@/device/pickers';
import { shareUrl } from '@/device/share';
import { followJob } from '@/hooks/useJob';
import { useFormat } from '@/i18n/useFormat';
import { GapsNotice } from './GapsNotice';

type BackupTask = 'export' | 'restore';
type Outcome = { tone: 'success' | 'danger'; message: string };

interface BackupState {
  running: { task: BackupTask; progress: number } | null;
  outcome: Outcome | null;
  gaps?: BackupGaps;
  cancelled: boolean;
}

/** Outside React: long work outlasts this screen and the app lock, and how it ended must still be told. */
const useBackup = create<BackupState>(() => ({ running: null, outcome: null, cancelled: false }));
const setRunning = (running: BackupState['running']): void => useBackup.setState({ running });
const setOutcome = (outcome: Outcome): void => useBackup.setState({ outcome });

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { running, outcome, gaps } = useBackup();
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  async function save(): Promise<void> {
    const show = (progress: number): void => setRunning({ task: 'export', progress });
    show(0);
    // A desktop's download ends long after this function, perhaps on another screen.
    const stop = subscribe((event) => {
      if (event.type !== 'backedUp') return;
      stop();
      useBackup.setState({ gaps: event.gaps });
      if (event.gaps && hasLeft.current) toast(t('backup.unreadable', { count: event.gaps.files }));
    });
    const url = await followJob((jobId) => workspace.backup.export(jobId), show);
    await shareUrl(url, {
      name: `Creative Notes ${dayOf(new Date())}.zip`,
      mime: 'application/zip',
    });
  }

  async function restore(): Promise<void> {
    const [file] = await pickFiles();
    if (!file) return;
    useBackup.setState({ cancelled: false });
    const allowClose = holdClose();
    const result = await restoreBackup(workspace, file, {
      shouldRevive: (count) =>
        confirm({
          title: t('backup.restore'),
          message: t('backup.deletedSince', { count }),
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
    useBackup.setState({ gaps: result.gaps });
    setOutcome({
      tone: 'success',
      message: t('backup.restored', {
        restored: format.number(result.restored),
        conflicts: format.number(result.conflicts),
      }),
    });
  }

  function run(task: () => Promise<void>): void {
    useBackup.setState({ outcome: null, gaps: undefined });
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
      {gaps && <GapsNotice {...gaps} />}
    </>
  );
}

import { Share } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton, ProgressBar } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { safeFileName } from '@/core/media/names';
import type { Sequence } from '@/core/music/sequence';
import { workspace } from '@/device/connection';
import { shareBytes } from '@/device/share';
import { useJob } from '@/hooks/useJob';

export function MixdownButton({ title, sequence }: { title: string; sequence: Sequence }): ReactNode {
  const { t } = useTranslation();
  const { run, progress, cancel } = useJob();
  const name = safeFileName(title || t('common.untitled'), 'wav');

  function exportWav(): void {
    run((jobId) => workspace.music.mixdown(sequence, jobId))
      .then((bytes) => shareBytes(bytes, { name, mime: 'audio/wav' }))
      .catch(reportError);
  }

  return (
    <>
      <IconButton icon={Share} label={t('common.export')} onPress={exportWav} />
      <Dialog open={progress !== null} title={t('common.export')} onClose={cancel}>
        <ProgressBar label={name} value={progress ?? 0} />
      </Dialog>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { BackupGaps } from '@/core/backup/types';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { useEntryTitle } from '../library/useEntryTitle';

const MAX_NAMED = 20;

/** Says how many files a backup lacks, and names the items that they belong to. */
export function GapsNotice({ files, itemIds }: BackupGaps): ReactNode {
  const { t } = useTranslation();
  const titleOf = useEntryTitle();
  const { data: entries = [] } = useWorkspaceQuery(['backup-gaps', itemIds], () =>
    Promise.all(itemIds.slice(0, MAX_NAMED).map((id) => workspace.library.entry(id))),
  );
  const lines = [
    t('backup.unreadable', { count: files }),
    ...entries.flatMap((entry) => (entry ? `${t(`common.areas.${entry.area}`)} · ${titleOf(entry)}` : [])),
    ...(itemIds.length > MAX_NAMED ? [t('sync.andMore', { count: itemIds.length - MAX_NAMED })] : []),
  ];
  return <Notice tone="danger" message={lines.join('\n')} />;
}

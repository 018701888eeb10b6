import { Copy } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, ListRow } from '@/components/ui';
import { workspace } from '@/device/connection';
import { openItem } from '@/features/editor/navigation';
import { useEntryTitle } from '@/features/library/useEntryTitle';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

export function ConflictList({ ids }: { ids: string[] }): ReactNode {
  const { t } = useTranslation();
  const titleOf = useEntryTitle();
  const { data: entries = [] } = useWorkspaceQuery(['sync-conflicts', ids], () =>
    Promise.all(ids.map((id) => workspace.library.entry(id))),
  );
  return (
    <View>
      <Label variant="small" tone="soft">
        {t('sync.conflictsHint')}
      </Label>
      {entries.map(
        (entry) =>
          entry?.deletedAt === null &&
          entry.kind !== 'folder' && (
            <ListRow
              key={entry.id}
              icon={Copy}
              label={titleOf(entry)}
              detail={t(`common.areas.${entry.area}`)}
              onPress={() => openItem(entry)}
            />
          ),
      )}
    </View>
  );
}

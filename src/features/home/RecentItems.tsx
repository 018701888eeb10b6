import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, SectionHeading } from '@/components/ui';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { RowBody } from '../library/CardBody';
import { columnsFor, share } from '../library/columns';
import { EntryCard } from '../library/EntryCard';
import { LoadFailure } from '../library/LoadFailure';
import { useEntryMenu } from '../library/useEntryMenu';
import { useWhen } from '../library/useWhen';

const RECENT_COUNT = 12;

export function RecentItems({ width }: { width: number }): ReactNode {
  const { t } = useTranslation();
  const when = useWhen();
  const menu = useEntryMenu();
  const recent = useWorkspaceQuery(['recent'], () => workspace.library.recent(RECENT_COUNT));
  const columns = columnsFor(width, 'list');
  return (
    <View className="gap-1 pt-1">
      <View className="px-1.5">
        <SectionHeading>{t('library.recent')}</SectionHeading>
      </View>
      <LoadFailure error={recent.error} className="p-1.5" onRetry={recent.refetch} />
      {recent.data?.length === 0 && (
        <Label variant="body" tone="soft" className="px-3 pt-1">
          {t('library.recentHint')}
        </Label>
      )}
      <View className="flex-row flex-wrap">
        {recent.data?.map((item) => (
          <View key={item.id} className="p-1.5" style={{ width: share(columns) }}>
            <EntryCard entry={item} onMenu={menu.open}>
              <RowBody entry={item} note={when(item.updatedAt)} showArea />
            </EntryCard>
          </View>
        ))}
      </View>
      {menu.overlays}
    </View>
  );
}

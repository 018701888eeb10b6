import { FlashList } from '@shopify/flash-list';
import { FolderInput, Plus, Trash2 } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActionMenu, Blank, Label, Sheetlet, Touchable, TouchName } from '@/components/ui';
import type { Item } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { CreateButton } from '../library/CreateButton';
import { trashEntries } from '../library/entryCommands';
import { LoadFailure } from '../library/LoadFailure';
import { MoveSheet } from '../library/MoveSheet';
import { useEntryTitle } from '../library/useEntryTitle';
import { TrendChart } from './TrendChart';
import { useMeasures } from './useMeasures';
import { WeighInDialog } from './WeighInDialog';

type WeighIn = Item<'weighIn'>;

const latestFirst = (a: WeighIn, b: WeighIn): number =>
  b.payload.date.localeCompare(a.payload.date) || b.createdAt - a.createdAt;

export function WeighInList({ folderId }: { folderId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { weight, change, day } = useMeasures();
  const titleOf = useEntryTitle();
  const [editing, setEditing] = useState<WeighIn | 'new' | null>(null);
  const [moving, setMoving] = useState<WeighIn | null>(null);
  const query = useWorkspaceQuery(['weighIns'], () => workspace.items.ofKind('weighIn'));
  const rows = query.data
    ?.filter((item) => (folderId ? item.folderId === folderId : !item.protected))
    .sort(latestFirst);

  function renderRow({ item, index }: { item: WeighIn; index: number }): ReactElement {
    const { date, weightKg } = item.payload;
    const earlier = rows?.[index + 1]?.payload;
    const when = titleOf({ title: day(date), conflict: item.conflict });
    return (
      <Sheetlet role="article" className="m-1.5 flex-row items-center pe-1">
        <Touchable
          detailed
          label={`${when}, ${weight(weightKg)}`}
          onPress={() => setEditing(item)}
          className="min-h-14 flex-1 flex-row items-center gap-3 rounded-card pe-2 ps-4"
        >
          <TouchName>
            <Label variant="body">{when}</Label>
          </TouchName>
          <View className="grow" />
          {earlier && (
            <Label variant="small" tone="soft" className="shrink-0">
              {change(weightKg - earlier.weightKg)}
            </Label>
          )}
          <Label variant="title" className="shrink-0">
            {weight(weightKg)}
          </Label>
        </Touchable>
        <ActionMenu
          entries={[
            { label: t('common.move'), icon: FolderInput, onPress: () => setMoving(item) },
            { label: t('common.delete'), icon: Trash2, danger: true, onPress: () => trashEntries([item]) },
          ]}
        />
      </Sheetlet>
    );
  }

  return (
    <View className="flex-1">
      <LoadFailure error={query.error} className="px-[18px] py-1.5" onRetry={query.refetch} />
      {rows?.length === 0 && (
        <ScrollView contentContainerClassName="grow pb-20">
          <Blank area="workouts" title={t('library.empty')} />
        </ScrollView>
      )}
      {rows?.length ? (
        <FlashList
          data={rows}
          keyExtractor={(item) => item.id}
          renderItem={renderRow}
          ListHeaderComponent={<TrendChart weighIns={rows.map((item) => item.payload).reverse()} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 104 }}
        />
      ) : null}
      <CreateButton
        labelled={rows?.length === 0}
        actions={[{ label: t('workouts.newWeighIn'), icon: Plus, run: () => setEditing('new') }]}
      />
      {moving && (
        <MoveSheet area="workouts" entries={[{ ...moving, preview: null }]} onClose={() => setMoving(null)} />
      )}
      {editing && (
        <WeighInDialog
          item={editing === 'new' ? undefined : editing}
          folderId={folderId}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

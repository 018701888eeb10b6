import { ArchiveRestore, CircleCheck, Trash2 } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank, Button, Label, Screen, useIsWide, type MenuEntry } from '@/components/ui';
import { confirm, reportError, toast } from '@/components/ui/feedback';
import { TRASH_DAYS, type Entry } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { RowBody } from '../library/CardBody';
import { EntryColumns } from '../library/EntryColumns';
import { EntryCard } from '../library/EntryCard';
import { attempt, restoreEntries } from '../library/entryCommands';
import { LoadFailure } from '../library/LoadFailure';
import { SelectionBar } from '../library/SelectionBar';
import { useEntryMenu } from '../library/useEntryMenu';
import { usePagedEntries } from '../library/usePagedEntries';
import { useSelection } from '../library/useSelection';
import { withGrants } from '../lock/grants';
import { goHome } from '../navigation/places';

const DAY_MS = 86_400_000;

function daysLeft({ deletedAt }: Entry): number {
  const passed = Math.floor((Date.now() - (deletedAt ?? 0)) / DAY_MS);
  return Math.max(0, TRASH_DAYS - Math.max(0, passed));
}

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const list = usePagedEntries(['trash'], (page) => workspace.trash.list(page));
  const selection = useSelection();
  const hint = t('library.trashHint', { days: TRASH_DAYS });
  const hasRows = Boolean(list.rows?.length);

  const agreed = (confirmLabel: string): Promise<boolean> =>
    confirm({
      title: t('library.eraseTitle'),
      message: t('library.irreversible'),
      confirmLabel,
      danger: true,
    });

  async function restore(entries: Entry[]): Promise<void> {
    if (!(await restoreEntries(entries))) return;
    toast(t('library.restored'));
    selection.end();
  }

  async function erase(entries: Entry[]): Promise<void> {
    if ((await agreed(t('library.erase'))) && (await attempt(entries, (ids) => workspace.trash.erase(ids))))
      selection.end();
  }

  async function emptyTrash(): Promise<void> {
    if (!(await agreed(t('library.emptyTrash')))) return;
    selection.end();
    const guarded = await workspace.trash.empty();
    if (guarded.length > 0) await withGrants(guarded, () => workspace.trash.empty());
  }

  const actionsFor = (entries: Entry[]): MenuEntry[] => [
    { label: t('library.restore'), icon: ArchiveRestore, onPress: () => restore(entries) },
    { label: t('library.erase'), icon: Trash2, danger: true, onPress: () => erase(entries) },
  ];
  const menu = useEntryMenu((_standard, entry) => [
    { label: t('library.select'), icon: CircleCheck, onPress: () => selection.toggle(entry) },
    ...actionsFor([entry]),
  ]);

  return (
    <Screen title={t('common.trash')} back={!isWide && goHome}>
      {hasRows && (
        <View className="flex-row items-center gap-3 pb-2 pe-[18px] ps-6">
          <Label variant="small" tone="soft" className="flex-1">
            {hint}
          </Label>
          <Button
            variant="danger"
            label={t('library.emptyTrash')}
            onPress={() => emptyTrash().catch(reportError)}
          />
        </View>
      )}
      <LoadFailure error={list.error} className="px-[18px] py-1.5" onRetry={list.retry} />
      <EntryColumns
        entries={list.rows}
        selection={selection}
        empty={<Blank title={t('library.trashEmpty')} hint={hint} />}
        renderCard={(entry) => (
          <EntryCard entry={entry} selection={selection} onMenu={menu.open}>
            <RowBody entry={entry} note={t('library.daysLeft', { count: daysLeft(entry) })} showArea />
          </EntryCard>
        )}
        onEndReached={list.loadMore}
        onDelete={erase}
      />
      {selection.active && (
        <SelectionBar selection={selection} list={list} actions={actionsFor(selection.entries)} />
      )}
      {menu.overlays}
    </Screen>
  );
}

import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Blank, Label } from '@/components/ui';
import type { Area } from '@/core/kinds/areas';
import type { Entry, TextRun } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { RowBody } from '../library/CardBody';
import { EntryColumns } from '../library/EntryColumns';
import { EntryCard } from '../library/EntryCard';
import { LoadFailure } from '../library/LoadFailure';
import { useEntryMenu } from '../library/useEntryMenu';
import { useWhen } from '../library/useWhen';

const HITS_PER_STEP = 50;

/** A match is underlined as well as tinted, so that colour is not its only sign. */
function marked(runs: TextRun[]): ReactNode {
  return runs.map(({ text, match }, index) =>
    match ? (
      <Text key={index} testID="match" className="bg-match text-text underline">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export function SearchResults({ text, area }: { text: string; area?: Area }): ReactNode {
  const { t } = useTranslation();
  const when = useWhen();
  const menu = useEntryMenu();
  const [extent, setExtent] = useState({ text, limit: HITS_PER_STEP });
  const limit = extent.text === text ? extent.limit : HITS_PER_STEP;
  const search = useWorkspaceQuery(
    ['search', area, text, limit],
    () => workspace.library.search({ text, area, limit }),
    { placeholderData: keepPreviousData },
  );
  const hits = new Map(search.data?.map((hit) => [hit.item.id, hit]));

  function renderCard(entry: Entry): ReactNode {
    const { title = [], snippet = [] } = hits.get(entry.id) ?? {};
    return (
      <EntryCard entry={entry} onMenu={menu.open}>
        <RowBody
          entry={entry}
          note={when(entry.updatedAt)}
          showArea={!area}
          title={entry.title && !entry.conflict ? marked(title) : undefined}
          excerpt={
            snippet.some((run) => run.match) ? (
              <Label variant="small" tone="soft" userText numberOfLines={3}>
                {marked(snippet)}
              </Label>
            ) : undefined
          }
        />
      </EntryCard>
    );
  }

  return (
    <>
      <LoadFailure error={search.error} className="px-[18px] py-1.5" onRetry={search.refetch} />
      <EntryColumns
        entries={search.data?.map((hit) => hit.item)}
        empty={<Blank area={area} title={t('library.noResults')} hint={t('library.noResultsHint')} />}
        renderCard={renderCard}
        onEndReached={() => hits.size === limit && setExtent({ text, limit: limit + HITS_PER_STEP })}
      />
      {menu.overlays}
    </>
  );
}

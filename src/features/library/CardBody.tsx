import { Folder, Lock } from 'lucide-react-native';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, TouchName } from '@/components/ui';
import type { Entry, ItemSummary } from '@/core/library/types';
import { useThemeTokens } from '@/theme';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { AREA_UI } from '../areas/registry';
import { useEntryTitle } from './useEntryTitle';

function Preview({ entry }: { entry: Entry }): ReactNode {
  if (entry.kind === 'folder' || entry.preview === null) return null;
  // The registry pairs each kind with its own preview, which TypeScript cannot follow through a union.
  const Drawn = AREA_UI[entry.area].kinds[entry.kind]?.Preview as
    ComponentType<{ item: ItemSummary; preview: unknown }> | undefined;
  return Drawn && <Drawn item={entry} preview={entry.preview} />;
}

function Picture({ entry, className }: { entry: Entry; className: string }): ReactNode {
  const hidden = entry.kind !== 'folder' && entry.preview === null;
  return (
    <View className={`aspect-square overflow-hidden rounded-control bg-raised ${className}`}>
      {hidden ? (
        <View className="flex-1 items-center justify-center">
          <Glyph icon={Lock} size={26} tone="soft" />
        </View>
      ) : (
        <Preview entry={entry} />
      )}
    </View>
  );
}

/** A card in a grid: the picture, with its title beneath. */
export const TileBody = memo(function TileBody({ entry }: { entry: Entry }): ReactNode {
  const titleOf = useEntryTitle();
  return (
    <View className="px-1.5 pt-1.5">
      <Picture entry={entry} className="w-full" />
      <View className="h-11 flex-row items-center gap-1 pe-9 ps-2">
        {entry.locked && <Glyph icon={Lock} size={14} tone="soft" />}
        <TouchName>
          <Label variant="small" userText numberOfLines={1} className="shrink">
            {titleOf(entry)}
          </Label>
        </TouchName>
      </View>
    </View>
  );
});

export interface RowBodyProps {
  entry: Entry;
  /** The small print: when it changed, or how long it is kept. */
  note: string;
  folderName?: string;
  /** For lists that mix areas. */
  showArea?: boolean;
  /** In place of the plain title and the preview, for search. */
  title?: ReactNode;
  excerpt?: ReactNode;
}

/** A card in a list. What a grid would show as a tile is a thumbnail here. */
export const RowBody = memo(function RowBody({
  entry,
  note,
  folderName,
  showArea,
  title,
  excerpt,
}: RowBodyProps): ReactNode {
  const { t } = useTranslation();
  const { areas } = useThemeTokens();
  const titleOf = useEntryTitle();
  const pictured = entry.kind !== 'folder' && AREA_UI[entry.area].layout === 'grid';
  return (
    <View className="grow flex-row gap-3 px-4 py-3">
      {pictured && <Picture entry={entry} className="w-20 self-center" />}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2 pe-8">
          {entry.kind === 'folder' && <Glyph icon={Folder} size={18} tone="soft" />}
          {entry.locked && <Glyph icon={Lock} size={16} tone="accent" />}
          <TouchName>
            <Label variant="title" userText numberOfLines={2} className="shrink">
              {title ?? titleOf(entry)}
            </Label>
          </TouchName>
        </View>
        {excerpt ?? (!pictured && <Preview entry={entry} />)}
        <View className="mt-auto flex-row items-center gap-1.5">
          {showArea && <Glyph icon={AREA_ICONS[entry.area]} size={14} color={areas[entry.area].tint} />}
          <Label variant="small" tone="soft" className="shrink">
            {showArea ? `${t(`common.areas.${entry.area}`)} · ${note}` : note}
          </Label>
          {folderName ? (
            <View className="min-w-20 flex-1 flex-row items-center gap-1 ps-2">
              <Glyph icon={Folder} size={13} tone="soft" />
              <Label variant="small" tone="soft" userText numberOfLines={1} className="shrink">
                {folderName}
              </Label>
            </View>
          ) : null}
        </View>
      </View>
    </View>
  );
});

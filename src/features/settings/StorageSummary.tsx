import { Trash2, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Notice, Sheetlet } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { AREAS } from '@/core/kinds/areas';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';

interface Usage {
  name: string;
  icon: LucideIcon;
  tint: string;
  bytes: number;
}

function UsageRow({ usage, largest }: { usage: Usage; largest: number }): ReactNode {
  const { name, icon, tint, bytes } = usage;
  const format = useFormat();
  const { content } = useThemeTokens();
  return (
    <View role="listitem" className="flex-row items-center gap-3">
      <Glyph icon={icon} size={20} color={tint} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Label className="shrink">{name}</Label>
          <Label variant="small" tone="soft">
            {format.bytes(bytes)}
          </Label>
        </View>
        <View className="h-1 overflow-hidden rounded-chip" style={{ backgroundColor: content.meter.track }}>
          {bytes > 0 && (
            <View
              className="h-1 min-w-1"
              style={{ width: `${(100 * bytes) / largest}%`, backgroundColor: tint }}
            />
          )}
        </View>
      </View>
    </View>
  );
}

export function StorageSummary(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { areas, colors } = useThemeTokens();
  const { data: storage, error, refetch } = useWorkspaceQuery(['storage'], () => workspace.library.storage());

  if (error)
    return (
      <Notice
        tone="danger"
        message={errorMessage(error)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  if (!storage) return null;

  const usages: Usage[] = [
    ...AREAS.map((area) => ({
      name: t(`common.areas.${area}`),
      icon: AREA_ICONS[area],
      tint: areas[area].tint,
      bytes: storage.areas[area],
    })),
    { name: t('common.trash'), icon: Trash2, tint: colors.textSoft, bytes: storage.trash },
  ];
  const largest = Math.max(...usages.map((usage) => usage.bytes));
  return (
    <Sheetlet className="gap-4 p-5">
      <View role="list" aria-label={t('settings.storage')} className="gap-3">
        {usages.map((usage, index) => (
          <UsageRow key={index} usage={usage} largest={largest} />
        ))}
      </View>
      <Label variant="small" tone="soft">
        {t('settings.freeSpace', { size: format.bytes(storage.free) })}
      </Label>
    </Sheetlet>
  );
}

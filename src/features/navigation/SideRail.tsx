import { router, usePathname } from 'expo-router';
import { House, Settings, Trash2, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Glyph, Label, Touchable, TouchName } from '@/components/ui';
import { AREAS } from '@/core/kinds/areas';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { useAreaCounts } from '../areas/useAreaCounts';
import { libraryPath, switchPlace } from './places';

export const RAIL_WIDTH = 224;

interface RailLinkProps {
  path: string;
  label: string;
  icon: LucideIcon;
  tint?: string;
  count?: number;
  onPress?(): void;
}

function RailLink({ path, label, icon, tint, count, onPress }: RailLinkProps): ReactNode {
  const current = usePathname();
  const format = useFormat();
  const here = path === current;
  return (
    <Touchable
      detailed
      role="link"
      label={label}
      selected={here}
      onPress={onPress ?? (() => switchPlace(current, path))}
      className={`min-h-11 flex-row items-center gap-3 rounded-control px-3 ${here ? 'bg-selected' : ''}`}
    >
      {here && <View className="absolute start-0 h-5 w-[3px] rounded-chip bg-accent" />}
      <Glyph icon={icon} size={20} tone="soft" color={tint} />
      <TouchName>
        <Label variant="label" numberOfLines={1}>
          {label}
        </Label>
      </TouchName>
      {count ? (
        <Label variant="small" tone="soft" className="ms-auto">
          {format.number(count)}
        </Label>
      ) : null}
    </Touchable>
  );
}

export function SideRail(): ReactNode {
  const { t } = useTranslation();
  const { areas } = useThemeTokens();
  const { isRtl } = useFormat();
  const counts = useAreaCounts();
  return (
    <View
      role="navigation"
      aria-label={t('library.navigation')}
      className="border-e border-hairline bg-navigation"
      style={{ width: RAIL_WIDTH }}
    >
      <SafeAreaView edges={['top', 'bottom', isRtl ? 'right' : 'left']} style={{ flex: 1 }}>
        <ScrollView contentContainerClassName="grow gap-0.5 px-3 py-5">
          <RailLink path="/" label={t('common.home')} icon={House} />
          <View className="mx-3 my-2 h-px bg-hairline" />
          {AREAS.map((area) => (
            <RailLink
              key={area}
              path={libraryPath(area)}
              label={t(`common.areas.${area}`)}
              icon={AREA_ICONS[area]}
              tint={areas[area].tint}
              count={counts?.[area]}
            />
          ))}
          <View className="min-h-4 grow" />
          <RailLink path="/trash" label={t('common.trash')} icon={Trash2} />
          <RailLink
            path="/settings"
            label={t('common.settings')}
            icon={Settings}
            onPress={() => router.push('/settings')}
          />
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

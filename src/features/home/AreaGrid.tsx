import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Sheetlet, Touchable, TouchName } from '@/components/ui';
import { AREAS } from '@/core/kinds/areas';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { useAreaCounts } from '../areas/useAreaCounts';
import { share } from '../library/columns';
import { libraryPath } from '../navigation/places';

/** The least width for each number of columns; with any of them, the last row lacks only one tile. */
const STEPS = [
  { columns: 6, from: 860 },
  { columns: 4, from: 560 },
  { columns: 3, from: 350 },
  { columns: 2, from: 260 },
];

export function AreaGrid({ width }: { width: number }): ReactNode {
  const { t } = useTranslation();
  const { areas } = useThemeTokens();
  const format = useFormat();
  const counts = useAreaCounts();

  const columns = STEPS.find(({ from }) => width >= from)?.columns ?? 1;
  return (
    <View className="flex-row flex-wrap">
      {AREAS.map((area) => {
        const name = t(`common.areas.${area}`);
        const count = counts?.[area];
        return (
          <View key={area} className="p-1.5" style={{ width: share(columns) }}>
            <Sheetlet seed={area} area={area} className="grow">
              <Touchable
                detailed
                label={count === undefined ? name : `${name}, ${t('library.items', { count })}`}
                onPress={() => router.push(libraryPath(area))}
                className={`grow justify-between rounded-card ${columns > 3 ? 'gap-4 p-4' : 'gap-2 py-3 pe-1 ps-3'}`}
              >
                <View className={`flex-row items-center justify-between ${columns > 3 ? '' : 'pe-2'}`}>
                  <Glyph icon={AREA_ICONS[area]} size={22} color={areas[area].tint} />
                  <Label variant="small" tone="soft">
                    {count === undefined ? '' : format.number(count)}
                  </Label>
                </View>
                <TouchName>
                  <Label variant="label">{name}</Label>
                </TouchName>
              </Touchable>
            </Sheetlet>
          </View>
        );
      })}
    </View>
  );
}

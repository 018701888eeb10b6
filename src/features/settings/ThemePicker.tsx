import { Check } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Touchable } from '@/components/ui';
import { useLook } from '@/theme/look';
import { THEME_IDS, THEMES } from '@/theme/themes';
import { choose } from './choose';
import { RadioGrid } from './RadioGrid';
import { ThemeMiniature } from './ThemeMiniature';
import { useChoices } from './useChoices';
import { useRoom } from './useRoom';

const LAYOUTS = {
  tight: { columns: 1, scale: 0.9 },
  narrow: { columns: 2, scale: 0.54 },
  wide: { columns: 5, scale: 0.5 },
};
const RING = 5;

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { theme, lettering, isRtl } = useLook();
  const { themeId } = useChoices();
  const { columns, scale } = LAYOUTS[useRoom()];
  const radius = Math.min(theme.radii.card, 14);
  return (
    <RadioGrid label={t('settings.theme')} columns={columns} gap={2}>
      {THEME_IDS.map((id) => {
        const name = t(`settings.themes.${id}`, id);
        const selected = id === themeId;
        return (
          <Touchable
            key={id}
            role="radio"
            label={name}
            selected={selected}
            onPress={() => choose({ theme: id })}
            className={`border-[3px] p-0.5 ${selected ? 'border-accent' : 'border-transparent'}`}
            style={{ borderRadius: radius && radius + RING }}
          >
            <View className="overflow-hidden border border-outline" style={{ borderRadius: radius }}>
              <ThemeMiniature
                theme={THEMES[id]}
                name={name}
                scale={scale}
                script={lettering.script}
                isRtl={isRtl}
              />
            </View>
            {selected && (
              <View className="absolute -end-2 -top-2 h-7 w-7 items-center justify-center rounded-chip bg-accent">
                <Glyph icon={Check} size={18} tone="onAccent" />
              </View>
            )}
          </Touchable>
        );
      })}
    </RadioGrid>
  );
}

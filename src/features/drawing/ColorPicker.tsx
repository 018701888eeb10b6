import { formatHex } from 'culori';
import { Check, Palette, type LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Sheet, Touchable } from '@/components/ui';
import { resolvePaint } from '@/core/drawing/paint';
import { INKS } from '@/core/drawing/schema';
import { useThemeTokens } from '@/theme';

const HUES = [0, 26, 48, 125, 180, 215, 275];
const LIGHTNESSES = [0.86, 0.68, 0.5, 0.3];
const GREYS = [1, 0.7, 0.4, 0];

/** Paints that stay as they are in every theme, unlike the inks. */
const FIXED_COLORS = LIGHTNESSES.map((l, row) => [
  formatHex({ mode: 'hsl', h: 0, s: 0, l: GREYS[row]! }),
  ...HUES.map((h) => formatHex({ mode: 'hsl', h, s: 0.78, l })),
]);

function Dab({ color, icon }: { color: string; icon?: LucideIcon }) {
  const { canvas } = useThemeTokens().content;
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-full border border-outline"
      style={{ backgroundColor: resolvePaint(color, canvas) }}
    >
      {icon && (
        <View className="rounded-full bg-card p-0.5">
          <Glyph icon={icon} size={14} />
        </View>
      )}
    </View>
  );
}

export function ColorPicker({ value, onChange }: { value: string; onChange(color: string): void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  const swatch = (color: string, label: string) => (
    <Touchable
      key={color}
      label={label}
      selected={color === value}
      className="h-11 flex-1 items-center justify-center rounded-control"
      onPress={() => {
        onChange(color);
        setOpen(false);
      }}
    >
      <Dab color={color} icon={color === value ? Check : undefined} />
    </Touchable>
  );

  return (
    <>
      <Touchable
        label={t('drawing.color')}
        className="h-11 w-11 items-center justify-center rounded-control"
        onPress={() => setOpen(true)}
      >
        <Dab color={value} icon={Palette} />
      </Touchable>
      <Sheet open={open} title={t('drawing.color')} onClose={() => setOpen(false)}>
        <View className="-mx-3">
          <View className="mb-2 flex-row border-b border-hairline pb-2">
            {INKS.map((ink) => swatch(ink, t(`drawing.inks.${ink}`)))}
          </View>
          {FIXED_COLORS.map((row) => (
            <View key={row[0]} className="flex-row">
              {row.map((code) => swatch(code, t('drawing.customColor', { code })))}
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

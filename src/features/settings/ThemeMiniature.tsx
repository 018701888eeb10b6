import { Plus } from 'lucide-react-native';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop, Glyph, Label, Sheetlet, TitleStroke } from '@/components/ui';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { LookContext, type Look } from '@/theme/look';
import type { Script } from '@/theme/typefaces/scripts';
import type { Theme } from '@/theme/types';

const HEIGHT = 232;
const SHOWN_AREAS = ['notes', 'recordings', 'music'] as const;
const BARS = [8, 14, 22, 12, 26, 18, 9, 20, 24, 13, 7, 16, 21, 10];
const PLAYED_BARS = 6;

function SampleHome({ theme, name }: { theme: Theme; name: string }): ReactNode {
  const { waveform } = theme.content;
  return (
    <Backdrop scale={0.75}>
      <View className="flex-1 gap-3 p-4">
        <View className="flex-1 items-start justify-center">
          <Label variant="display" numberOfLines={1} allowFontScaling={false} className="max-w-full">
            {name}
          </Label>
          <TitleStroke width={104} />
        </View>
        <View className="flex-row gap-3">
          {SHOWN_AREAS.map((area) => (
            <Sheetlet key={area} area={area} seed={area} className="h-14 flex-1 items-center justify-center">
              <Glyph icon={AREA_ICONS[area]} size={24} color={theme.areas[area].tint} />
            </Sheetlet>
          ))}
        </View>
        <View className="flex-row gap-3">
          <Sheetlet seed={name} className="h-14 flex-1 flex-row items-center justify-between px-4">
            {BARS.map((height, index) => (
              <View
                key={index}
                style={{
                  width: 4,
                  height,
                  borderRadius: Math.min(2, theme.radii.chip),
                  backgroundColor: index < PLAYED_BARS ? waveform.played : waveform.unplayed,
                }}
              />
            ))}
          </Sheetlet>
          <View
            className="h-14 w-14 items-center justify-center"
            style={{ backgroundColor: theme.colors.accent, borderRadius: theme.radii.card }}
          >
            <Glyph icon={Plus} size={26} tone="onAccent" />
          </View>
        </View>
      </View>
    </Backdrop>
  );
}

interface ThemeMiniatureProps {
  theme: Theme;
  name: string;
  scale: number;
  script: Script;
  isRtl: boolean;
}

/** The real components under another theme, drawn at full size and shrunk to fit. */
export const ThemeMiniature = memo(function ThemeMiniature({
  theme,
  name,
  scale,
  script,
  isRtl,
}: ThemeMiniatureProps): ReactNode {
  const look = useMemo<Look>(
    () => ({ theme, isRtl, lettering: { typeface: theme.typeface, script, textScale: 1 } }),
    [theme, script, isRtl],
  );
  const overhang = `${50 - 50 / scale}%` as const;
  return (
    <View aria-hidden style={{ height: HEIGHT * scale, backgroundColor: theme.colors.ground }}>
      <View
        className="absolute"
        style={{ top: overhang, bottom: overhang, start: overhang, end: overhang, transform: [{ scale }] }}
      >
        <LookContext value={look}>
          <SampleHome theme={theme} name={name} />
        </LookContext>
      </View>
    </View>
  );
});

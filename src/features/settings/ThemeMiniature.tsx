import { Plus } from 'lucide-react-native';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop, Glyph, Label, Sheetlet, TitleStroke } from '@/components/ui';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { LookContext, type Look } from '@/theme/look';
import type { Script } from '@/theme/typefaces/scripts';
import type { Theme } from '@/theme/types';
import { Waveform } from '../recordings/Waveform';

const HEIGHT = 232;
const SHOWN_AREAS = ['notes', 'recordings', 'music'] as const;
const PEAKS = [1, 3, 7, 2, 10, 5, 1, 6, 9, 3, 1, 4, 7, 2, 5, 8, 2, 1, 4, 6, 3, 9, 4, 1, 2, 5, 1].map(
  (level) => level / 10,
);

function SampleHome({ theme, name }: { theme: Theme; name: string }): ReactNode {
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
          <Sheetlet seed={name} className="h-14 flex-1 justify-center px-4">
            <Waveform peaks={PEAKS} height={30} bold={[0, 0.45]} />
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

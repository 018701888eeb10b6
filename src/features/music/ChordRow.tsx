import { Plus } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Glyph, Label, Sheetlet, Touchable } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { chordName } from '@/core/music/harmony';
import { MAX_CHORDS, type Sequence } from '@/core/music/sequence';
import { useFormat } from '@/i18n/useFormat';
import { share } from '../library/columns';

const EIGHT_ACROSS_FROM = 760;

interface ChordRowProps {
  sequence: Sequence;
  heardIndex: number | undefined;
  onOpen(index: number): void;
  onAdd(): void;
}

export function ChordRow({ sequence: { chords, key }, heardIndex, onOpen, onAdd }: ChordRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // Progressions go in fours. A tile whose name needs more room takes it.
  const tile = { minWidth: share(useWindowDimensions().width < EIGHT_ACROSS_FROM ? 4 : 8) };
  return (
    <Unmirrored className="-m-[3px] flex-row flex-wrap">
      {chords.map((chord, index) => {
        const name = chordName(chord, key);
        const beats = t('music.beatCount', { count: chord.beats });
        return (
          <View key={index} className="p-[3px]" style={tile}>
            <Touchable
              label={`${t('music.chord', { number: format.number(index + 1) })}: ${name}, ${beats}`}
              className="rounded-card"
              onPress={() => onOpen(index)}
            >
              <Sheetlet
                selected={index === heardIndex}
                className="min-h-[68px] items-center justify-center px-2 py-2"
              >
                <Label variant="title">{name}</Label>
                <Label variant="small" tone="soft" userText>
                  {beats}
                </Label>
              </Sheetlet>
            </Touchable>
          </View>
        );
      })}
      {chords.length < MAX_CHORDS && (
        <View className="p-[3px]" style={tile}>
          <Touchable
            label={t('music.addChord')}
            className="min-h-[68px] grow items-center justify-center gap-0.5 rounded-card border border-dashed border-outline px-2"
            onPress={onAdd}
          >
            <Glyph icon={Plus} tone="accent" />
            <Label variant="small">{t('music.addChord')}</Label>
          </Touchable>
        </View>
      )}
    </Unmirrored>
  );
}

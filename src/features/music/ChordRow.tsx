import { Plus } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Sheetlet, Touchable } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import { chordName } from '@/core/music/harmony';
import { MAX_CHORDS, type Sequence } from '@/core/music/sequence';
import { useFormat } from '@/i18n/useFormat';

interface ChordRowProps {
  sequence: Sequence;
  heardIndex: number | undefined;
  onOpen(index: number): void;
  onAdd(): void;
}

export function ChordRow({ sequence: { chords, key }, heardIndex, onOpen, onAdd }: ChordRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Unmirrored className="flex-row flex-wrap gap-2.5">
      {chords.map((chord, index) => {
        const name = chordName(chord, key);
        const beats = t('music.beatCount', { count: chord.beats });
        return (
          <Touchable
            key={index}
            label={`${t('music.chord', { number: format.number(index + 1) })}: ${name}, ${beats}`}
            className="rounded-card"
            onPress={() => onOpen(index)}
          >
            <Sheetlet
              selected={index === heardIndex}
              className="min-h-[68px] min-w-20 items-center justify-center px-3 py-2"
            >
              <Label variant="title">{name}</Label>
              <Label variant="small" tone="soft">
                {beats}
              </Label>
            </Sheetlet>
          </Touchable>
        );
      })}
      {chords.length < MAX_CHORDS && (
        <Touchable
          label={t('music.addChord')}
          className="rounded-card border border-dashed border-outline"
          onPress={onAdd}
        >
          <View className="min-h-[66px] min-w-[78px] grow items-center justify-center gap-0.5 px-2">
            <Glyph icon={Plus} tone="accent" />
            <Label variant="small">{t('music.addChord')}</Label>
          </View>
        </Touchable>
      )}
    </Unmirrored>
  );
}

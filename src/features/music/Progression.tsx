import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui';
import { addChord, changeKey } from '@/core/music/harmony';
import type { Chord, Sequence } from '@/core/music/sequence';
import { ChordRow } from './ChordRow';
import { ChordSheet } from './ChordSheet';
import { KeyPicker } from './KeyPicker';

interface ProgressionProps {
  sequence: Sequence;
  heardIndex: number | undefined;
  onChange(change: (current: Sequence) => Sequence): void;
}

/** The key, the chords, and the sheet that edits one of them. */
export const Progression = memo(function Progression({
  sequence,
  heardIndex,
  onChange,
}: ProgressionProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openChord = openIndex === null ? undefined : sequence.chords[openIndex];
  const replaceOpenChord = (replacement: Chord[]): void =>
    onChange((current) => ({
      ...current,
      chords: current.chords.flatMap((chord, index) => (index === openIndex ? replacement : [chord])),
    }));

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="grow">
          <SectionHeading>{t('music.chords')}</SectionHeading>
        </View>
        <KeyPicker value={sequence.key} onChange={(key) => onChange((current) => changeKey(current, key))} />
      </View>
      <ChordRow
        sequence={sequence}
        heardIndex={heardIndex}
        onOpen={setOpenIndex}
        onAdd={() => onChange(addChord)}
      />
      {openIndex !== null && openChord && (
        <ChordSheet
          index={openIndex}
          chord={openChord}
          musicKey={sequence.key}
          onChange={(chord) => replaceOpenChord([chord])}
          onRemove={() => {
            replaceOpenChord([]);
            setOpenIndex(null);
          }}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
});

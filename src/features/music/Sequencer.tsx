import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SectionHeading } from '@/components/ui';
import { chordAt, toggleStep, type Drum, type Sequence } from '@/core/music/sequence';
import { Progression } from './Progression';
import { StepGrid } from './StepGrid';
import { TransportBar } from './TransportBar';
import { useTransport } from './useTransport';

const COLUMN = 'w-full max-w-5xl self-center px-[18px]';

interface SequencerProps {
  sequence: Sequence;
  onChange(change: (current: Sequence) => Sequence): void;
}

/** The transport stays in reach while chords and drums scroll under it. */
export function Sequencer({ sequence, onChange }: SequencerProps): ReactNode {
  const { t } = useTranslation();
  const transport = useTransport(sequence);
  const { step } = transport;
  const toggle = useCallback(
    (drum: Drum, index: number) => onChange((current) => toggleStep(current, drum, index)),
    [onChange],
  );

  return (
    <>
      <View className={`${COLUMN} pb-3`}>
        <TransportBar
          transport={transport}
          bpm={sequence.bpm}
          onBpm={(bpm) => onChange((current) => ({ ...current, bpm }))}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="border-t border-hairline"
        contentContainerClassName={`${COLUMN} gap-3 pb-8 pt-2`}
      >
        <Progression
          sequence={sequence}
          heardIndex={step === null ? undefined : chordAt(sequence, step)?.index}
          onChange={onChange}
        />
        <SectionHeading>{t('music.drums')}</SectionHeading>
        <StepGrid tracks={sequence.tracks} heardStep={step} onToggle={toggle} />
      </ScrollView>
    </>
  );
}

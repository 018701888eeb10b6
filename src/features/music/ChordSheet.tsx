import { Trash2 } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceGroup, Sheet } from '@/components/ui';
import { pitchName } from '@/core/music/harmony';
import { MAX_CHORD_BEATS, PITCHES, QUALITIES, type Chord, type Key } from '@/core/music/sequence';
import { useFormat } from '@/i18n/useFormat';

const BEATS = Array.from({ length: MAX_CHORD_BEATS }, (_, index) => index + 1);

interface ChordSheetProps {
  index: number;
  chord: Chord;
  musicKey: Key;
  onChange(chord: Chord): void;
  onRemove(): void;
  onClose(): void;
}

export function ChordSheet({
  index,
  chord,
  musicKey,
  onChange,
  onRemove,
  onClose,
}: ChordSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet open title={t('music.chord', { number: format.number(index + 1) })} onClose={onClose}>
      <ChoiceGroup
        label={t('music.root')}
        options={PITCHES.map((value) => ({ value, label: pitchName(value, musicKey) }))}
        value={chord.root}
        onChange={(root) => onChange({ ...chord, root })}
      />
      <ChoiceGroup
        label={t('music.quality')}
        options={QUALITIES.map((value) => ({ value, label: t(`music.qualities.${value}`) }))}
        value={chord.quality}
        onChange={(quality) => onChange({ ...chord, quality })}
      />
      <ChoiceGroup
        label={t('music.beats')}
        options={BEATS.map((value) => ({ value, label: format.number(value) }))}
        value={chord.beats}
        onChange={(beats) => onChange({ ...chord, beats })}
      />
      <View className="flex-row justify-between gap-3 pt-2">
        <Button variant="danger" icon={Trash2} label={t('common.remove')} onPress={onRemove} />
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

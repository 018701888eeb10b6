import { ChevronDown } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, ChoiceGroup, Label, Sheet } from '@/components/ui';
import { pitchName } from '@/core/music/harmony';
import { MODES, PITCHES, type Key } from '@/core/music/sequence';
import { useFormat } from '@/i18n/useFormat';

const MODE_NAMES = { major: 'music.qualities.M', minor: 'music.qualities.m' } as const;

export function KeyPicker({ value, onChange }: { value: Key; onChange(key: Key): void }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // In right-to-left text, a sharp or flat stays after its letter only if a left-to-right mark follows.
  const mark = useFormat().isRtl ? '\u200e' : '';
  const name = t(`music.keyNames.${value.mode}`, { tonic: pitchName(value.tonic, value) + mark });
  return (
    <>
      <Pill icon={ChevronDown} label={`${t('music.key')}: ${name}`} onPress={() => setOpen(true)} />
      <Sheet open={open} title={name} onClose={() => setOpen(false)}>
        <ChoiceGroup
          label={t('music.key')}
          options={PITCHES.map((tonic) => ({ value: tonic, label: pitchName(tonic, { ...value, tonic }) }))}
          value={value.tonic}
          onChange={(tonic) => onChange({ ...value, tonic })}
        />
        <ChoiceGroup
          label={t('music.mode')}
          options={MODES.map((mode) => ({ value: mode, label: t(MODE_NAMES[mode]) }))}
          value={value.mode}
          onChange={(mode) => onChange({ ...value, mode })}
        />
        <Label variant="small" tone="soft">
          {t('music.keyHint')}
        </Label>
      </Sheet>
    </>
  );
}

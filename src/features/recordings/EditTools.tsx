import { AudioLines, Check, Crop, Scissors, TrendingDown, TrendingUp } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Pill, Label } from '@/components/ui';
import { cutTrim, keepTrim, type Edits } from '@/core/audio/edits';

const EFFECTS = [
  { name: 'fadeIn', icon: TrendingUp },
  { name: 'fadeOut', icon: TrendingDown },
  { name: 'normalise', icon: AudioLines },
] as const;

interface EditToolsProps {
  edits: Edits;
  /** False while a typed time is refused: the range is then not what the fields say. */
  hasRange: boolean;
  onChange(edits: Edits): void;
}

export function EditTools({ edits, hasRange, onChange }: EditToolsProps): ReactNode {
  const { t } = useTranslation();
  const outcome = (next: Edits | null): { disabled: boolean; onPress(): void } => ({
    disabled: !next || !hasRange,
    onPress: () => next && onChange(next),
  });
  return (
    <>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          <Button
            className="min-w-[45%] grow"
            icon={Crop}
            label={t('recordings.saveTrim')}
            {...outcome(keepTrim(edits))}
          />
          <Button
            className="min-w-[45%] grow"
            variant="secondary"
            icon={Scissors}
            label={t('recordings.cut')}
            {...outcome(cutTrim(edits))}
          />
        </View>
        <Label variant="small" tone="soft">
          {t('recordings.rangeHint')}
        </Label>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {EFFECTS.map(({ name, icon }) => (
          <Pill
            key={name}
            label={t(`recordings.${name}`)}
            icon={edits[name] ? Check : icon}
            selected={edits[name]}
            onPress={() => onChange({ ...edits, [name]: !edits[name] })}
          />
        ))}
      </View>
    </>
  );
}

import { CircleStop, Mic, Pause, type LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { pauseTake, resumeTake, useRecorder } from './recorder';

interface TakeAction {
  label: string;
  icon: LucideIcon;
  disabled: boolean;
  onPress(): void;
}

/** The two controls that the recorder's sheet and its bar share. */
export function useTakeActions(onStop: () => void): { toggle: TakeAction; stop: TakeAction } {
  const { t } = useTranslation();
  const phase = useRecorder((state) => state.phase);
  const disabled = phase !== 'recording' && phase !== 'paused';
  return {
    toggle:
      phase === 'paused'
        ? { label: t('recordings.record'), icon: Mic, disabled, onPress: resumeTake }
        : { label: t('common.pause'), icon: Pause, disabled, onPress: pauseTake },
    stop: { label: t('common.stop'), icon: CircleStop, disabled, onPress: onStop },
  };
}

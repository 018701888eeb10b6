import { Ellipsis, Pause, Play } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { PlaybackState } from './playback';

const ICONS = { stopped: Play, loading: Ellipsis, playing: Pause };

export function PlayButton({
  status,
  onPress,
}: {
  status: PlaybackState['status'];
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ICONS[status]}
      label={t(status === 'stopped' ? 'common.play' : 'common.pause')}
      aria-busy={status === 'loading'}
      tone="onAccent"
      className="bg-accent"
      onPress={onPress}
    />
  );
}

import { CircleDot, CirclePause, Ellipsis, type LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';
import { useRecorder } from './recorder';

const ICONS: Record<string, LucideIcon> = { recording: CircleDot, paused: CirclePause };

export function TakePhase(): ReactNode {
  const { t } = useTranslation();
  const phase = useRecorder((state) => state.phase) ?? 'starting';
  const tone = phase === 'recording' ? 'danger' : 'soft';
  return (
    <View role="status" className="max-w-full flex-row items-center gap-1.5">
      <Glyph icon={ICONS[phase] ?? Ellipsis} size={16} tone={tone} />
      <Label variant="small" tone={tone} className="shrink">
        {t(`recordings.phases.${phase}`)}
      </Label>
    </View>
  );
}

export function TakeClock({ variant }: Pick<ComponentProps<typeof Label>, 'variant'>): ReactNode {
  const format = useFormat();
  const seconds = useRecorder((state) => Math.floor(state.elapsedMs / 1000));
  return (
    <Label role="timer" variant={variant} style={{ fontVariant: ['tabular-nums'] }}>
      {format.duration(seconds * 1000)}
    </Label>
  );
}

import { CircleAlert, CircleCheck, Info } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../primitives/Button';
import { Glyph, Label } from '../themed';
import type { Action } from '../types';

const TONES = {
  info: { icon: Info, ink: 'accent', edge: 'border-outline' },
  success: { icon: CircleCheck, ink: 'success', edge: 'border-success' },
  danger: { icon: CircleAlert, ink: 'danger', edge: 'border-danger' },
} as const;

export function Notice({
  tone,
  message,
  action,
}: {
  tone: keyof typeof TONES;
  message: string;
  action?: Action;
}): ReactNode {
  const { icon, ink, edge } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`min-h-12 flex-row flex-wrap items-center justify-end gap-x-3 rounded-control border bg-card px-3 py-1 ${edge}`}
      style={{ alignContent: 'center' }}
    >
      <Glyph icon={icon} size={20} tone={ink} />
      <Label variant="body" className="shrink grow basis-40 py-1.5">
        {message}
      </Label>
      {action && <Button variant="quiet" {...action} />}
    </View>
  );
}

import type { SurfaceColors } from '@/theme';

export type TextTone =
  'text' | 'soft' | 'accent' | 'onAccent' | 'danger' | 'onDanger' | 'success' | 'disabled';

export function toneColor(colors: SurfaceColors, tone: TextTone): string {
  return colors[tone === 'soft' ? 'textSoft' : tone];
}

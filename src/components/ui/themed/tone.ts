import type { ThemeColors } from '@/theme';

export type Tone = 'text' | 'soft' | 'accent' | 'onAccent' | 'danger' | 'onDanger' | 'success' | 'disabled';

export function toneColor(colors: ThemeColors, tone: Tone): string {
  return colors[tone === 'soft' ? 'textSoft' : tone];
}

import type { Area } from '@/core/kinds/areas';

/** Each is also a NativeWind colour in kebab case: `bg-card`, `text-text-soft`, `border-hairline`. */
export interface ThemeColors {
  ground: string;
  groundEnd: string;
  card: string;
  raised: string;
  sheet: string;
  navigation: string;
  scrim: string;
  text: string;
  textSoft: string;
  /** 3:1 on every surface: the edge of a control. */
  outline: string;
  /** Decoration only. */
  hairline: string;
  accent: string;
  onAccent: string;
  danger: string;
  onDanger: string;
  success: string;
  hovered: string;
  pressed: string;
  selected: string;
  disabled: string;
  focus: string;
  caret: string;
  textSelection: string;
  match: string;
  scrollbar: string;
}

export const INK_ROLES = ['ink', 'red', 'orange', 'yellow', 'green', 'blue', 'violet', 'grey'] as const;
export type InkRole = (typeof INK_ROLES)[number];

export interface ContentColors {
  note: { page: string; heading: string; checkbox: string; tick: string; done: string; embed: string };
  waveform: { played: string; unplayed: string; playhead: string; trimHandle: string; trimmed: string };
  meter: { track: string; level: string; peak: string };
  steps: { off: string; offBeat: string; on: string; onMark: string; playhead: string };
  canvas: { paper: string; inks: Record<InkRole, string> };
  board: { ground: string; handle: string };
  table: { cell: string; header: string; grid: string; cursor: string; error: string };
  chart: { line: string; point: string; grid: string; fill: string };
  viewer: { ground: string; text: string };
}

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
  content: ContentColors;
  areas: Record<Area, { tint: string; surface: string }>;
  /** Also `rounded-control`, `rounded-card`, `rounded-sheet` and `rounded-chip`. */
  radii: { control: number; card: number; sheet: number; chip: number };
  borderWidth: number;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string };
  iconWeight: number;
  /** Zero under reduced motion. */
  motion: { shortMs: number; longMs: number; easing: [number, number, number, number] };
}

import type { ViewStyle } from 'react-native';
import type { Area } from '@/core/kinds/areas';
import type { TypefaceId } from './typefaces/catalogue';

/** Each is also a NativeWind colour in kebab case: `bg-card`, `text-text-soft`, `border-hairline`. */
export interface SurfaceColors {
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
  /** Translucent, like `pressed`: it works over any surface. */
  hovered: string;
  pressed: string;
  selected: string;
  /** The text or icon of a control that cannot be used. */
  disabled: string;
  focus: string;
  caret: string;
  textSelection: string;
  match: string;
  scrollbar: string;
}

type InkRole = 'ink' | 'red' | 'orange' | 'yellow' | 'green' | 'blue' | 'violet' | 'grey';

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

/** One SVG path of a drawing. */
export interface Mark {
  d: string;
  fill?: string;
  stroke?: string;
  width?: number;
  dash?: number[];
  opacity?: number;
  /** Square ends and mitred corners, as a ruling pen leaves. */
  sharp?: boolean;
  transform?: string;
}

export interface Illustration {
  width: number;
  height: number;
  marks: Mark[];
}

export type TextureName = 'dots' | 'grain' | 'polka' | 'kraft' | 'velvet' | 'halftone' | 'grid';

export interface Texture {
  name: TextureName;
  opacity: number;
}

/** A pool of light. Its centre and radius are fractions of the surface. */
export interface Glow {
  x: number;
  y: number;
  radius: number;
  color: string;
  opacity: number;
}

/** A drawing pinned to a corner of the ground. Text may lie over it, so it is faint or hugs the edge. */
export interface Ornament extends Illustration {
  corner: 'topStart' | 'topEnd' | 'bottomStart' | 'bottomEnd';
}

export interface Ground {
  texture?: Texture;
  glows?: Glow[];
  ornaments?: Ornament[];
  /** Absolutely placed boxes, for what spans the whole ground. */
  trims?: ViewStyle[];
}

export interface CardMaterial {
  /** Top start, top end, bottom end, bottom start. */
  corners: [number, number, number, number];
  edge: { width: number; color: string };
  /** The most that a card leans, in degrees. */
  tilt: number;
  texture?: Texture;
  /** Stitching, rules and marks laid on the card, each an absolutely placed box. A loose card is one that may lean. */
  trims?(tint: string, isLoose: boolean): ViewStyle[];
}

export interface Theme {
  scheme: 'light' | 'dark';
  colors: SurfaceColors;
  content: ContentColors;
  areas: Record<Area, { tint: string; surface: string }>;
  /** Also `rounded-control`, `rounded-card`, `rounded-sheet` and `rounded-chip`. */
  radii: { control: number; card: number; sheet: number; chip: number };
  borderWidth: number;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string; button?: string };
  iconWeight: number;
  ground: Ground;
  card: CardMaterial;
  /** The line under a title, within `STROKE_HEIGHT`. */
  titleStroke(width: number): Mark[];
  /** `emblem` is where the area's icon goes. */
  emptyDrawing: Illustration & {
    emblem: { x: number; y: number; size: number; turn: number; color: string };
  };
  lockDrawing: Illustration;
  typeface: TypefaceId;
  /** Zero under reduced motion. */
  motion: {
    shortMs: number;
    longMs: number;
    easing: [number, number, number, number];
    /** Where something that appears starts from, as it fades in. */
    entrance: { x?: number; y?: number; scale?: number; turn?: number };
  };
}

export const STROKE_HEIGHT = 14;

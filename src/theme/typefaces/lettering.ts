import { TYPEFACES, type Typeface, type TypefaceId } from './catalogue';
import type { Script } from './scripts';

export type Weight = 'regular' | 'bold';

interface VariantSpec {
  size: number;
  weight: Weight;
  /** Large type grows less under the system's text size, so that single words still fit a line. */
  maxGrowth: number;
  isSmallPrint?: boolean;
}

const variants = {
  display: { size: 32, weight: 'bold', maxGrowth: 1.2 },
  heading: { size: 22, weight: 'bold', maxGrowth: 1.5 },
  title: { size: 17, weight: 'bold', maxGrowth: 1.8 },
  body: { size: 16, weight: 'regular', maxGrowth: 2 },
  label: { size: 14, weight: 'bold', maxGrowth: 2 },
  button: { size: 15, weight: 'bold', maxGrowth: 2 },
  small: { size: 13, weight: 'regular', maxGrowth: 2, isSmallPrint: true },
  caption: { size: 12, weight: 'regular', maxGrowth: 1.5, isSmallPrint: true },
  // As in the system's own tab bars, which have no room to grow.
  tab: { size: 12, weight: 'regular', maxGrowth: 1, isSmallPrint: true },
} satisfies Record<string, VariantSpec>;

export type TextVariant = keyof typeof variants;
export const TEXT_VARIANTS: Record<TextVariant, VariantSpec> = variants;

/** Null is the system's own face. */
export type Face = TypefaceId | null;

export interface Lettering {
  typeface: TypefaceId;
  /** Of the interface language. */
  script: Script;
  /** The browser's text size setting. Phones scale text themselves, so there it is 1. */
  textScale: number;
}

const SMALL_PRINT: TypefaceId = 'geist';
const SYSTEM_METRICS = { scale: 1, leading: 1.5 };
const UNDERSTUDIES: Record<Typeface['genre'], TypefaceId> = {
  hand: 'shantellSans',
  sans: 'geist',
  serif: 'lora',
  mono: 'ibmPlexMono',
};

/** The chosen face, or else the nearest one that has the whole script, so that no word mixes two faces. */
export function faceFor(typeface: TypefaceId, script: Script, variant: TextVariant = 'body'): Face {
  const { genre, isDisplay } = TYPEFACES[typeface];
  const wanted: TypefaceId[] =
    isDisplay && TEXT_VARIANTS[variant].isSmallPrint ? [SMALL_PRINT] : [typeface, UNDERSTUDIES[genre]];
  return [...wanted, 'rubik' as const].find((id) => TYPEFACES[id].scripts.includes(script)) ?? null;
}

/** What the interface needs before it can be drawn. */
export function interfaceFaces({ typeface, script }: Omit<Lettering, 'textScale'>): TypefaceId[] {
  const faces = [typeface, faceFor(typeface, script), faceFor(typeface, script, 'small')];
  return [...new Set(faces.filter((face) => face !== null))];
}

export function fontName(face: TypefaceId, weight: Weight): string {
  return `${face}-${weight}`;
}

export function metricsOf(face: Face): Pick<Typeface, 'scale' | 'leading' | 'lift'> {
  return face ? TYPEFACES[face] : SYSTEM_METRICS;
}

import type { Script } from './scripts';

export interface Typeface {
  name: string;
  genre: 'hand' | 'sans' | 'serif' | 'mono';
  /** Evens out how large the faces look at one nominal size. */
  scale: number;
  /** Line height over font size, with room for the face's tallest and deepest letters. */
  leading: number;
  /** How far its letters sit above the middle of their line, over font size. */
  lift?: number;
  scripts: Script[];
  /** Too ornate for small print. */
  isDisplay?: boolean;
}

const catalogue = {
  kalam: {
    name: 'Kalam',
    lift: 0.08,
    genre: 'hand',
    scale: 1.02,
    leading: 1.5,
    scripts: ['latin', 'turkish'],
    isDisplay: true,
  },
  caveat: {
    name: 'Caveat',
    genre: 'hand',
    scale: 1.28,
    leading: 1.2,
    scripts: ['latin', 'turkish', 'cyrillic'],
    isDisplay: true,
  },
  shantellSans: {
    name: 'Shantell Sans',
    genre: 'hand',
    scale: 0.97,
    leading: 1.42,
    scripts: ['latin', 'turkish', 'cyrillic', 'vietnamese'],
    isDisplay: true,
  },
  geist: {
    name: 'Geist',
    genre: 'sans',
    scale: 0.98,
    leading: 1.42,
    scripts: ['latin', 'turkish', 'cyrillic', 'vietnamese'],
  },
  nunito: {
    name: 'Nunito',
    genre: 'sans',
    scale: 1.02,
    leading: 1.4,
    scripts: ['latin', 'turkish', 'cyrillic', 'vietnamese'],
  },
  quicksand: {
    name: 'Quicksand',
    genre: 'sans',
    scale: 1,
    leading: 1.4,
    scripts: ['latin', 'turkish', 'vietnamese'],
  },
  bricolageGrotesque: {
    name: 'Bricolage Grotesque',
    genre: 'sans',
    scale: 1,
    leading: 1.38,
    scripts: ['latin', 'turkish', 'vietnamese'],
  },
  spaceGrotesk: {
    name: 'Space Grotesk',
    genre: 'sans',
    scale: 0.98,
    leading: 1.42,
    scripts: ['latin', 'turkish', 'vietnamese'],
  },
  rubik: {
    name: 'Rubik',
    genre: 'sans',
    scale: 0.98,
    leading: 1.44,
    scripts: ['latin', 'turkish', 'cyrillic', 'arabic', 'hebrew'],
  },
  lexend: {
    name: 'Lexend',
    genre: 'sans',
    scale: 0.95,
    leading: 1.46,
    scripts: ['latin', 'turkish', 'vietnamese'],
  },
  atkinsonHyperlegible: {
    name: 'Atkinson Hyperlegible',
    genre: 'sans',
    scale: 1.03,
    leading: 1.38,
    scripts: ['latin'],
  },
  lora: {
    name: 'Lora',
    genre: 'serif',
    scale: 1,
    leading: 1.42,
    scripts: ['latin', 'turkish', 'cyrillic', 'vietnamese'],
  },
  fraunces: { name: 'Fraunces', genre: 'serif', scale: 0.98, leading: 1.42, scripts: ['latin', 'turkish'] },
  playfairDisplay: {
    name: 'Playfair Display',
    lift: -0.06,
    genre: 'serif',
    scale: 1.02,
    leading: 1.42,
    scripts: ['latin', 'turkish', 'cyrillic'],
    isDisplay: true,
  },
  newsreader: {
    name: 'Newsreader',
    lift: 0.12,
    genre: 'serif',
    scale: 1.1,
    leading: 1.3,
    scripts: ['latin', 'turkish', 'vietnamese'],
  },
  ibmPlexMono: {
    name: 'IBM Plex Mono',
    genre: 'mono',
    scale: 0.88,
    leading: 1.56,
    scripts: ['latin', 'turkish', 'cyrillic', 'vietnamese'],
  },
  courierPrime: {
    name: 'Courier Prime',
    lift: 0.05,
    genre: 'mono',
    scale: 0.92,
    leading: 1.5,
    scripts: ['latin', 'turkish'],
  },
} satisfies Record<string, Typeface>;

export type TypefaceId = keyof typeof catalogue;
export const TYPEFACES: Record<TypefaceId, Typeface> = catalogue;
export const TYPEFACE_IDS = Object.keys(catalogue) as TypefaceId[];

export function isTypefaceId(id: string | null): id is TypefaceId {
  return TYPEFACE_IDS.includes(id as TypefaceId);
}

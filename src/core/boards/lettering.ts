import type { Frame } from './schema';

export const LINE_HEIGHT = 1.35;
/** As wide as the widest typeface runs, in ems; scripts from U+2E80 on, and emoji, are square. */
const LETTER_WIDTH = 0.62;
const CAPITAL_WIDTH = 0.76;

function emsOf(word: string): number {
  let ems = 0;
  for (const letter of word) {
    ems += letter >= '\u2e80' ? 1.15 : letter === letter.toLowerCase() ? LETTER_WIDTH : CAPITAL_WIDTH;
  }
  return ems;
}

function linesOf(words: number[], lineEms: number): number {
  let [lines, used] = [0, Infinity];
  for (const ems of words) {
    if (used + LETTER_WIDTH + ems <= lineEms) used += LETTER_WIDTH + ems;
    else [lines, used] = [lines + Math.max(1, Math.ceil(ems / lineEms)), ems % lineEms];
  }
  return lines;
}

/** The largest type that fits a text in its frame. It is reckoned, not measured, so every device agrees. */
export function letteringFor(
  text: string,
  { w, h }: Pick<Frame, 'w' | 'h'>,
): { fontSize: number; padding: number } {
  const padding = Math.min(w, h) * 0.08;
  const [width, height] = [w - 2 * padding, h - 2 * padding];
  const paragraphs = text.split('\n').map((paragraph) => paragraph.split(' ').map(emsOf));
  // Longer runs, such as addresses and scripts without spaces, may break anywhere.
  const widestWord = Math.max(1, ...paragraphs.flat().filter((ems) => ems < 12));
  let fontSize = Math.min(height / LINE_HEIGHT, width / widestWord / 1.01);
  const lines = (): number => paragraphs.reduce((sum, words) => sum + linesOf(words, width / fontSize), 0);
  while (lines() * fontSize * LINE_HEIGHT > height) fontSize *= 0.94;
  return { fontSize, padding };
}

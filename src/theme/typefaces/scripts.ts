/** The sets of letters that a typeface has or lacks as a whole. */
export type Script =
  'latin' | 'turkish' | 'vietnamese' | 'cyrillic' | 'arabic' | 'hebrew' | 'devanagari' | 'cjk';

const TELLTALES: [Script, RegExp][] = [
  ['cjk', /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/],
  ['devanagari', /[\u0904-\u0939]/],
  ['arabic', /[\u0620-\u064a\u066e-\u06d3]/],
  ['hebrew', /[\u05d0-\u05ea]/],
  ['cyrillic', /[\u0400-\u04ff]/],
  ['vietnamese', /[ơưƠƯ\u1ea0-\u1ef9]/],
  ['turkish', /[ğĞıİşŞ]/],
];

export function scriptOf(text: string): Script {
  return TELLTALES.find(([, letters]) => letters.test(text))?.[0] ?? 'latin';
}

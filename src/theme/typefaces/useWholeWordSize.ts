import type { TextStyle } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from './lettering';
import { useTextScale } from './useTextScale';
import { useTextStyle } from './useTextStyle';

/** Latin, Greek and Cyrillic. Other scripts have short words, or may break anywhere. */
const WORDS = /[a-z\u00c0-\u052f]+/gi;
/** Of a letter in the widest face, as a share of the variant's size. */
const LETTER_WIDTH = 0.68;
const SMALLEST = 0.6;

/** A smaller size, where the text's longest word would otherwise break in a line `room` wide. */
export function useWholeWordSize(variant: TextVariant, text: string, room: number): TextStyle | undefined {
  const { fontSize, lineHeight } = useTextStyle(variant, text);
  const { size, maxGrowth } = TEXT_VARIANTS[variant];
  const letters = Math.max(0, ...(text.match(WORDS) ?? []).map(({ length }) => length));
  const share = Math.max(
    SMALLEST,
    room / (letters * LETTER_WIDTH * size * Math.min(useTextScale(), maxGrowth)),
  );
  return share < 1 ? { fontSize: fontSize * share, lineHeight: lineHeight * share } : undefined;
}

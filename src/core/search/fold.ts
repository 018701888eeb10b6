/** Scripts written without spaces, or with particles attached: each character is a term. */
const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\u{20000}-\\u{3134f}';
const EACH_UNSPACED = new RegExp(`[${UNSPACED}]`, 'gu');
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
/** Accents, Hebrew points, Arabic vowels and tatweel, and joiners. Other marks, as in Hindi, spell the word. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u05bf\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\u200c|\u200d|[\ufe00-\ufe0f]/g;

/** Letters that have no decomposition, and spellings that writers mix freely. */
const EQUIVALENTS: Record<string, string> = {
  ...{ ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ' },
  ...{ ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' },
  ...Object.fromEntries(
    ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९'].flatMap((digits) =>
      [...digits].map((digit, value) => [digit, `${value}`]),
    ),
  ),
};
const HAS_EQUIVALENT = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Text as space-separated terms, the same for the index, the query and the highlighting. */
export function fold(text: string): string {
  // Highlighting folds word by word, and most words need nothing more.
  if (/^[a-z0-9]+$/i.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(HAS_EQUIVALENT, (letter) => EQUIVALENTS[letter] ?? letter)
    .replace(EACH_UNSPACED, ' $& ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Finds the stretches of unfolded text that each fold to one term. */
export function wordFinder(): RegExp {
  return new RegExp(`[${UNSPACED}]\\p{M}*|(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}\\u200c\\u200d])+`, 'gu');
}

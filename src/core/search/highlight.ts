import type { TextRun } from '../library/types';
import { fold, wordFinder } from './fold';

/** Terms that must follow one another; the last may be the start of a word. */
export type Phrase = string[];

const LEAD = 30;
const SNIPPET_LENGTH = 160;

/** Returns a function that splits text into runs, marking the words that the phrases match. */
export function createHighlighter(phrases: Phrase[]): (text: string, asSnippet: boolean) => TextRun[] {
  const finder = wordFinder();
  const longestPhrase = Math.max(...phrases.map(({ length }) => length));
  // Folding is the costly part, and a long text repeats its words.
  const terms = new Map<string, string>();

  function matches(text: string, asSnippet: boolean): [number, number][] {
    const found: [number, number][] = [];
    const words: { term: string; start: number }[] = [];
    finder.lastIndex = 0;
    for (let word = finder.exec(text); word; word = finder.exec(text)) {
      if (asSnippet && found[0] && word.index > found[0][0] + SNIPPET_LENGTH) break;
      let term = terms.get(word[0]);
      if (term === undefined) terms.set(word[0], (term = fold(word[0])));
      if (words.push({ term, start: word.index }) > longestPhrase) words.shift();
      for (const phrase of phrases) {
        if (!term.startsWith(phrase[phrase.length - 1] ?? '') || words.length < phrase.length) continue;
        const tail = words.slice(-phrase.length);
        if (tail.slice(0, -1).every((each, index) => each.term === phrase[index])) {
          found.push([tail[0]?.start ?? word.index, finder.lastIndex]);
        }
      }
    }
    return found;
  }

  return (text, asSnippet) => {
    const found = matches(text, asSnippet);
    const from = asSnippet ? snippetStart(text, found[0]?.[0] ?? 0) : 0;
    const to = asSnippet ? offPair(text, from + SNIPPET_LENGTH) : text.length;
    const runs: TextRun[] = from > 0 ? [{ text: '…', match: false }] : [];
    let position = from;
    const reach = (end: number, match: boolean): void => {
      const run = text.slice(position, Math.min(end, to)).replace(/\s+/g, ' ');
      if (run) runs.push({ text: run, match });
      position = Math.max(position, end);
    };
    for (const [start, end] of found) {
      reach(start, false);
      reach(end, true);
    }
    reach(to, false);
    return runs;
  };
}

function snippetStart(text: string, match: number): number {
  if (match <= LEAD) return 0;
  const space = text.slice(match - LEAD, match).search(/\s/);
  return offPair(text, match - LEAD + space + 1);
}

/** Moves a cut out of the middle of a surrogate pair. */
function offPair(text: string, index: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(index)) ? index + 1 : index;
}

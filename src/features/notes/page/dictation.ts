import { Extension, type Editor, type Range } from '@tiptap/core';
import { Plugin, PluginKey } from '@tiptap/pm/state';

/** Where the recogniser's current guess lies. It is real text, so it is saved like any other. */
const guess = new PluginKey<Range | null>('guess');

export const Dictation = Extension.create({
  name: 'dictation',
  addProseMirrorPlugins: () => [
    new Plugin<Range | null>({
      key: guess,
      state: {
        init: () => null,
        apply(transaction, range) {
          const next = transaction.getMeta(guess) as Range | null | undefined;
          if (next !== undefined || !range) return next ?? null;
          const from = transaction.mapping.map(range.from, 1);
          return { from, to: Math.max(from, transaction.mapping.map(range.to, -1)) };
        },
      },
    }),
  ],
});

/** Nothing, a space, or a character of a script that is written without spaces. */
const NEEDS_NO_SPACE = /^$|[\s\u0e00-\u0e7f\u3000-\u9fff\uff00-\uffef]/;

/** An empty phrase leaves the last guess as it is. */
export function dictate({ state, view }: Editor, phrase: string, isFinal: boolean): void {
  const { tr: transaction, selection } = state;
  let range = guess.getState(state) ?? null;
  if (phrase.trim()) {
    const { from, to } = range ?? { from: selection.to, to: selection.to };
    const before = state.doc.textBetween(Math.max(0, from - 1), from);
    const text = (NEEDS_NO_SPACE.test(before) ? '' : ' ') + phrase.trim();
    transaction.insertText(text, from, to).scrollIntoView();
    // Beside an embed, the text gets a paragraph of its own.
    const start = state.doc.resolve(from).parent.inlineContent ? from : from + 1;
    range = { from: start, to: start + text.length };
  }
  view.dispatch(transaction.setMeta(guess, isFinal ? null : range));
}

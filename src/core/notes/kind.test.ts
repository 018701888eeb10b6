import { expect, it } from 'vitest';
import { checklist, paragraph } from '../../../tests/support/notes';
import { attachmentsOf, hasValidEmbeds } from './embeds';
import { noteKind } from './kind';

const memo = { type: 'voiceMemo', attrs: { attachmentId: 'take', durationMs: 900, peaks: [0.5] } };
const noteOf = (...content) => ({ doc: { type: 'doc', content }, attachments: [] });

it('joins a word that is partly bold, and parts lines', () => {
  const content = [
    { type: 'text', text: 'har' },
    { type: 'text', text: 'bour', marks: [{ type: 'bold' }] },
    { type: 'hardBreak' },
    { type: 'text', text: 'lights' },
  ];
  expect(noteKind.text(noteOf({ type: 'paragraph', content }, paragraph('quay')))).toBe(
    'harbour\nlights\nquay',
  );
});

it('shows checklist progress and embeds on the card, and never half an emoji', () => {
  const opening = 'a'.repeat(199);
  const note = noteOf(paragraph(`${opening}🎸`), checklist({ Capo: true, Picks: false }), memo, memo);
  expect(noteKind.preview(note)).toEqual({ excerpt: opening, tasks: 2, ticked: 1, embeds: ['voiceMemo'] });
  expect(attachmentsOf(note.doc)).toEqual([{ id: 'take', kind: 'audio' }]);
});

it('stores what it does not know unchanged, but does not pass a broken embed for editing', () => {
  const note = {
    ...noteOf({ type: 'poll', votes: 3 }, { type: 'handwriting', attrs: { drawing: 'x' } }),
    pinned: true,
  };
  expect(noteKind.schema.parse(note)).toEqual(note);
  expect(hasValidEmbeds(note.doc)).toBe(false);
  expect(hasValidEmbeds(noteOf(memo).doc)).toBe(true);
});

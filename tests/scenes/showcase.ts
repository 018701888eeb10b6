import { blankDrawing } from '@/core/drawing';
import { blankSequence } from '@/core/music/sequence';
import { blankTable } from '@/core/tables/table';
import type { Tour } from '../gallery/tour';
import { phrases, seedRecording } from '../support/audio';
import { landscapePng, storePhoto } from '../support/files';
import { checklist, createNote, paragraph } from '../support/notes';

/** Home after some weeks of use, for the picture in the README. */
export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const times = async (count: number, add: (title: string, index: number) => Promise<unknown>) => {
      for (let index = 1; index <= count; index++) await add(`Idea ${index}`, index);
    };
    const blanks = [
      ['sequence', 9, blankSequence()],
      ['sketch', 21, blankDrawing()],
      ['board', 5, { elements: [] }],
      ['storyboard', 3, { panels: [] }],
      ['table', 6, blankTable()],
      ['workout', 14, { date: '2026-03-02', exercises: [] }],
    ] as const;
    for (const [kind, count, payload] of blanks) {
      await times(count, (title) => workspace.items.create({ kind, folderId: null, title, payload }));
    }
    await times(12, (title, seed) => storePhoto(workspace, title, landscapePng(seed, 80, 60)));
    await times(7, (title) => seedRecording(workspace, title, phrases(1)));
    await times(47, (title) => createNote(workspace, title, [paragraph('Slower, with the capo on two.')]));
    await createNote(workspace, 'Shot list', [
      checklist({ 'The harbour at dawn': true, 'Hands on the rope': true, 'First boat out': false }),
    ]);
    await seedRecording(workspace, 'Harbour song, second verse', phrases(42));
    await app.open('/');
    await page.getByText('Harbour song, second verse').waitFor();
    await show('home');
  },
};

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTestDevice } from '../support/core';
import { addNote, filesHolding, notePayload, titlesFound } from '../support/library';

test.each([
  ['cafe', 'Le Café noir', 'Café'],
  ['lodz', 'Kino w Łódź', 'Łódź'],
  ['東京', '私は東京に住む', '東京'],
  ['猫', '黑猫警长', '猫'],
  ['اغنية', 'هذه أُغْنِيَة جديدة', 'أُغْنِيَة'],
  ['שלום', 'שָׁלוֹם עולם', 'שָׁלוֹם'],
  ['abc', 'ＡＢＣ wide', 'ＡＢＣ'],
  ['strasse', 'Die Straße', 'Straße'],
  ['istanbul', 'İSTANBUL', 'İSTANBUL'],
  ['harb', 'the Harbour song', 'Harbour'],
  ['서울', '나는 서울에 산다', '서울'],
  ['गाना', 'नया गाना', 'गाना'],
  ["don't", 'I don’t know', 'don’t'],
])('%s finds and marks it in “%s”', async (query, text, marked) => {
  const { workspace } = await openTestDevice();
  await addNote(workspace, 'Other', '京都の東 gun');
  await addNote(workspace, 'Wanted', text);
  const hits = await workspace.library.search({ text: query, limit: 9 });
  expect(hits.map(({ item }) => item.title)).toEqual(['Wanted']);
  expect(hits[0].snippet.filter(({ match }) => match).map((run) => run.text)).toEqual([marked]);
});

test('a title ranks above text, every word must match, and a snippet starts near its match', async () => {
  const { workspace } = await openTestDevice();
  await addNote(workspace, 'Harbour', 'one line');
  await addNote(workspace, 'Diary', `${'filler '.repeat(200)}harbour at dawn ${'more '.repeat(200)}`);
  expect(await titlesFound(workspace, 'harbour')).toEqual(['Harbour', 'Diary']);
  const [hit, ...others] = await workspace.library.search({ text: 'dawn harbour', limit: 9 });
  expect(others).toEqual([]);
  expect(hit.snippet.map(({ text }) => text).join('')).toMatch(/^…(filler ){1,4}harbour at dawn .{0,130}$/);
});

test('search follows saves, even those that a kill left unindexed', async () => {
  const device = await openTestDevice();
  const note = await addNote(device.workspace, 'Song', 'before');
  expect(await titlesFound(device.workspace, 'before')).toEqual(['Song']);
  await device.workspace.items.save(note.id, note.version, { title: 'Song', payload: notePayload('after') });
  await device.crash();
  expect(await titlesFound(device.workspace, 'before')).toEqual([]);
  expect(await titlesFound(device.workspace, 'after')).toEqual(['Song']);
});

// A few are wiped where they stand, and many by a rewrite of the index.
test.each([1, 160])('erasing %i leaves no word behind, and the rest can be found', async (count) => {
  const { workspace, dataDir } = await openTestDevice();
  await addNote(workspace, 'Kept', 'quiet harbour');
  const ids = [];
  while (ids.length < count) ids.push((await addNote(workspace, 'Song', 'xylomarker harbour')).id);
  expect(await titlesFound(workspace, 'xylomarker')).toContain('Song');
  await workspace.trash.add(ids);
  await workspace.trash.empty();
  expect(filesHolding(dataDir, 'xylomarker')).toEqual([]);
  expect(await titlesFound(workspace, 'harbour')).toEqual(['Kept']);
});

test('whatever is typed is text, and finds the note that holds it', async () => {
  const { workspace } = await openTestDevice();
  const piece = fc.oneof(
    fc.constantFrom('"', '*', ' OR ', 'NEAR(', '-', ':', '^', "'", '%', '\\', ')'),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 6 }), async (pieces) => {
      const text = `word ${pieces.join('')}`;
      const { id } = await addNote(workspace, '', text);
      expect((await workspace.library.search({ text, limit: 500 })).map(({ item }) => item.id)).toContain(id);
    }),
    { seed: 11, numRuns: 150 },
  );
});

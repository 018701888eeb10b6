import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { openTestDevice } from '../support/core';
import {
  addFolder,
  addNote,
  filesHolding,
  filesUnder,
  notePayload,
  titlesFound,
  titlesIn,
} from '../support/library';

const DAY = 86_400_000;

describe('items', () => {
  test('are listed newest first, a page at a time, and survive a kill', async () => {
    const device = await openTestDevice();
    const first = await addNote(device.workspace, 'a');
    for (const title of 'bcde') await addNote(device.workspace, title);
    await device.workspace.items.save(first.id, first.version, { title: 'a', payload: notePayload('again') });
    await device.crash();
    const pages = [];
    let cursor = null;
    do {
      const page = await device.workspace.library.list({ area: 'notes', folderId: null, limit: 2, cursor });
      pages.push(page.rows.map(({ title }) => title).join(''));
      cursor = page.cursor;
    } while (cursor);
    expect(pages).toEqual(['ae', 'dc', 'b']);
    expect(await device.workspace.library.counts()).toMatchObject({ notes: 5, images: 0 });
  });

  test('a save over a change from another window keeps both', async () => {
    const { workspace, core } = await openTestDevice();
    const note = await addNote(workspace, 'Song');
    await core
      .connect()
      .workspace.items.save(note.id, note.version, { title: 'Song', payload: notePayload('theirs') });
    const { conflictId } = await workspace.items.save(note.id, note.version, {
      title: 'Song',
      payload: notePayload('mine'),
    });
    expect((await workspace.items.get(note.id, 'note')).payload).toEqual(notePayload('mine'));
    expect(await workspace.items.get(conflictId, 'note')).toMatchObject({
      conflict: true,
      payload: notePayload('theirs'),
    });
  });

  test('an open note that was erased elsewhere comes back with its image when it is saved', async () => {
    const { workspace, core, upload } = await openTestDevice();
    const image = await upload(Buffer.from('picture'), 'png');
    const { id } = await addNote(workspace, 'Song', 'x', null, [image.id]);
    const { version } = await workspace.items.get(id, 'note');
    const other = core.connect().workspace;
    await other.trash.add([id]);
    await other.trash.erase([id]);
    await workspace.items.save(id, version, { title: 'Song', payload: notePayload('y', [image.id]) });
    expect(Buffer.from(await other.media.read(id, image.id)).toString()).toBe('picture');
  });

  test('bad input is refused and changes nothing', async () => {
    const { workspace } = await openTestDevice();
    const note = await addNote(workspace, '🎵'.repeat(120));
    const save = (title, payload) => workspace.items.save(note.id, note.version, { title, payload });
    await expect(save('x'.repeat(121), note.payload)).rejects.toThrow('core.titleTooLong');
    await expect(save('', { doc: 4 })).rejects.toThrow('core.invalidItem');
    await expect(save('', notePayload('x', [note.id]))).rejects.toThrow('core.missingMedia');
    await expect(save('', notePayload('x'.repeat(17 * 2 ** 20)))).rejects.toThrow('core.tooLarge');
    for (const name of ['  ', 'x'.repeat(81)])
      await expect(addFolder(workspace, name)).rejects.toThrow('core.badFolderName');
    expect(await workspace.items.get(note.id, 'note')).toEqual(note);
  });

  test('a damaged payload is reported and kept', async () => {
    const { workspace, ports } = await openTestDevice();
    const { id } = await addNote(workspace, 'Song');
    ports.database.run(`UPDATE contents SET payload = '{"doc": "half a ver'`);
    await expect(workspace.items.get(id, 'note')).rejects.toThrow('core.damagedItem');
    await workspace.library.rename(id, 'Broken');
    expect(await titlesFound(workspace, 'broken')).toEqual(['Broken']);
    expect(ports.database.get('SELECT payload FROM contents').payload).toContain('half a ver');
  });

  test('a library from a newer version is refused untouched', async () => {
    const device = await openTestDevice();
    device.ports.database.exec('PRAGMA user_version = 99');
    await device.core.close();
    const file = filesUnder(device.dataDir).find((name) => name.endsWith('.db'));
    const before = fs.readFileSync(file);
    await expect(device.restart()).rejects.toThrow('core.newerData');
    expect(fs.readFileSync(file).equals(before)).toBe(true);
  });
});

describe('folders and trash', () => {
  async function nested() {
    const device = await openTestDevice();
    const outer = await addFolder(device.workspace, 'Outer');
    const inner = await addFolder(device.workspace, 'Inner', outer);
    return { ...device, outer, inner, note: await addNote(device.workspace, 'Song', 'chorus', inner) };
  }

  test('a folder cannot go into itself, or an item into another area', async () => {
    const { workspace, outer, inner, note } = await nested();
    for (const target of [outer, inner])
      await expect(workspace.library.move([outer], target)).rejects.toThrow('core.folderInItself');
    const album = await workspace.library.createFolder({ area: 'images', parentId: null, name: 'Album' });
    await expect(workspace.library.move([note.id], album.id)).rejects.toThrow('core.badFolder');
  });

  test('a folder goes and returns with its contents, but not with what was deleted before', async () => {
    const { workspace, outer, inner } = await nested();
    await workspace.trash.add([(await addNote(workspace, 'Draft', 'x', inner)).id]);
    await workspace.trash.add([outer]);
    expect((await workspace.trash.list({ limit: 9 })).rows.map(({ title }) => title)).toEqual([
      'Outer',
      'Draft',
    ]);
    expect(await titlesFound(workspace, 'chorus')).toEqual([]);
    await workspace.trash.restore([outer]);
    expect(await titlesIn(workspace, inner)).toEqual(['Song']);
    expect(await titlesFound(workspace, 'chorus')).toEqual(['Song']);
  });

  test('an item restored without its folder is shown at the root', async () => {
    const { workspace, outer, note } = await nested();
    await workspace.trash.add([note.id]);
    await workspace.trash.add([outer]);
    await workspace.trash.erase([outer]);
    await workspace.trash.restore([note.id]);
    expect(await titlesIn(workspace, null)).toEqual(['Song']);
  });

  test('trash is cleared after 30 days, and not before', async () => {
    const { workspace, clock, outer, note } = await nested();
    await workspace.trash.add([outer]);
    clock.advance(29.9 * DAY);
    expect((await workspace.trash.list({ limit: 9 })).rows).toHaveLength(1);
    clock.advance(0.2 * DAY);
    expect((await workspace.trash.list({ limit: 9 })).rows).toEqual([]);
    expect(await workspace.library.entry(note.id)).toBeNull();
  });
});

describe('media', () => {
  test('a blob stays until nothing names it, trash included', async () => {
    const { workspace, upload, dataDir } = await openTestDevice();
    const image = await upload(Buffer.from('quillmarker'), 'PNG');
    const source = await addNote(workspace, 'Source', 'x', null, [image.id]);
    const copy = await workspace.media.copy(source.id, image.id);
    const board = await addNote(workspace, 'Board', 'x', null, [copy.id]);
    await workspace.trash.add([source.id, board.id]);
    await workspace.trash.erase([source.id]);
    expect(filesHolding(dataDir, 'quillmarker')).toEqual([path.join('blobs', `${image.sha256}.png`)]);
    await workspace.trash.empty();
    expect(filesHolding(dataDir, 'quillmarker')).toEqual([]);
  });

  test('undo can name an attachment that a save dropped', async () => {
    const { workspace, upload, device } = await openTestDevice();
    const image = await upload(Buffer.from('picture'), 'png');
    const note = await workspace.items.get((await addNote(workspace, '', 'x', null, [image.id])).id, 'note');
    const { version } = await workspace.items.save(note.id, note.version, {
      title: '',
      payload: notePayload('x'),
    });
    await device.blobs.collect();
    await workspace.items.save(note.id, version, note);
    await workspace.items.close(note.id);
    expect(await workspace.media.read(note.id, image.id)).toHaveLength(7);
  });

  test('undo also works in a new item whose id was issued before the window was reopened', async () => {
    const { workspace, upload } = await openTestDevice();
    const id = await workspace.items.newId();
    await workspace.items.close(id);
    const image = await upload(Buffer.from('picture'), 'png', { itemId: id });
    const draft = { title: '', payload: notePayload('x', [image.id]) };
    const note = await workspace.items.create({ id, kind: 'note', folderId: null, ...draft });
    const { version } = await workspace.items.save(id, note.version, {
      title: '',
      payload: notePayload('x'),
    });
    await workspace.items.save(id, version, draft);
    expect(await workspace.media.read(id, image.id)).toHaveLength(7);
  });

  test('uploads that a kill left behind are removed, and an extension never makes a path', async () => {
    const device = await openTestDevice();
    expect((await device.upload(Buffer.from('one'), '../../x')).extension).toBe('');
    await device.workspace.media.append(
      await device.workspace.media.begin({ extension: 'png' }),
      Buffer.from('two'),
    );
    await device.crash();
    expect(['blobs', 'uploads'].flatMap((folder) => filesUnder(path.join(device.dataDir, folder)))).toEqual(
      [],
    );
  });
});

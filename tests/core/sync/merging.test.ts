import { expect, test } from 'vitest';
import { PASSWORD } from '../../support/core';
import { openFleet } from '../../support/sync/fleet';
import { addFolder, addNote, notePayload } from '../../support/library';
import { editNote, noteTexts, textIn } from '../../support/sync/steps';

const DAY_MS = 86_400_000;
const NOTHING_MOVED = { sent: 0, received: 0, conflictIds: [], failure: null };

async function withSharedNote() {
  const opened = await openFleet();
  const note = await addNote(opened.phone.workspace, 'Verse', 'first draft');
  await opened.fleet.sync(opened.phone, opened.laptop);
  return { ...opened, note };
}

test('five saves against one, with clocks a day apart, keep both texts @check-10', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  laptop.clock.time += DAY_MS;
  for (let save = 1; save <= 5; save++) await editNote(phone.workspace, note.id, `phone ${save}`);
  await editNote(laptop.workspace, note.id, 'laptop');

  const { conflictIds } = await fleet.sync(phone, laptop);
  expect(conflictIds).toHaveLength(1);
  for (const { workspace } of [phone, laptop]) {
    expect(await noteTexts(workspace)).toEqual(['laptop', 'phone 5']);
    expect(await workspace.items.get(conflictIds[0]!, 'note')).toMatchObject({
      conflict: true,
      payload: notePayload('laptop'),
    });
  }
  expect(await fleet.sync(laptop, phone)).toMatchObject(NOTHING_MOVED);
});

test('an edit that follows a sync replaces the text, however far back its clock is', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  laptop.clock.time -= 400 * DAY_MS;
  await editNote(laptop.workspace, note.id, 'second draft');

  expect(await fleet.sync(phone, laptop)).toMatchObject({ ...NOTHING_MOVED, received: 1 });
  expect(await noteTexts(phone.workspace)).toEqual(['second draft']);
});

test('the same edit on both devices makes no copy', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  for (const { workspace } of [phone, laptop]) await editNote(workspace, note.id, 'same');
  await fleet.sync(phone, laptop);
  expect(await noteTexts(phone.workspace)).toEqual(['same']);
});

test('a fresh device wipes nothing, whichever side starts', async () => {
  const { fleet, phone } = await withSharedNote();
  for (const calling of [true, false]) {
    const fresh = await fleet.add(`fresh-${calling}`);
    await fleet.pair(phone, fresh);
    await (calling ? fleet.sync(fresh, phone) : fleet.sync(phone, fresh));
    for (const { workspace } of [phone, fresh]) expect(await noteTexts(workspace)).toEqual(['first draft']);
  }
});

test('a device away for 31 days revives nothing', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  await phone.workspace.trash.add([note.id]);
  for (const { clock } of [phone, laptop]) clock.time += 31 * DAY_MS;
  expect((await phone.workspace.trash.list({ limit: 9 })).rows).toEqual([]);

  await fleet.sync(laptop, phone);
  for (const { workspace } of [phone, laptop]) expect(await workspace.library.entry(note.id)).toBeNull();
});

test('an edit survives a delete made meanwhile, even of its folder', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  const folder = await addFolder(phone.workspace, 'Songs');
  await phone.workspace.library.move([note.id], folder);
  await fleet.sync(phone, laptop);
  await phone.workspace.trash.add([folder]);
  await phone.workspace.trash.empty();
  await editNote(laptop.workspace, note.id, 'kept');

  await fleet.sync(phone, laptop);
  const { rows } = await phone.workspace.library.list({ area: 'notes', folderId: null, limit: 9 });
  expect(rows).toMatchObject([{ id: note.id, conflict: false, preview: { excerpt: 'kept' } }]);
});

test('a note open in the editor while sync changes it keeps both texts', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  const open = await phone.workspace.items.get(note.id, 'note');
  await editNote(laptop.workspace, note.id, 'from the laptop');
  await fleet.sync(laptop, phone);
  await phone.workspace.items.save(note.id, open.version, {
    title: 'Verse',
    payload: notePayload('still typing'),
  });

  await fleet.sync(laptop, phone);
  for (const { workspace } of [phone, laptop]) {
    expect(await noteTexts(workspace)).toEqual(['from the laptop', 'still typing']);
  }
});

test('two folders moved into each other end up one inside the other', async () => {
  const { fleet, phone, laptop } = await openFleet();
  const [low, high] = [
    await addFolder(phone.workspace, 'A'),
    await addFolder(phone.workspace, 'B'),
  ].sort() as [string, string];
  await fleet.sync(phone, laptop);
  await phone.workspace.library.move([low], high);
  await laptop.workspace.library.move([high], low);

  await fleet.sync(phone, laptop);
  for (const { workspace } of [phone, laptop]) {
    expect(await workspace.library.entry(low)).toMatchObject({ folderId: null });
    expect(await workspace.library.entry(high)).toMatchObject({ folderId: low });
  }
});

test('two devices that settle one conflict apart make one copy', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  const [tablet, desktop] = [await fleet.add('tablet'), await fleet.add('desktop')];
  await fleet.pair(phone, tablet);
  await fleet.pair(laptop, desktop);
  await fleet.pair(tablet, desktop);
  await editNote(phone.workspace, note.id, 'phone');
  await editNote(laptop.workspace, note.id, 'laptop');
  await fleet.sync(phone, tablet);
  await fleet.sync(laptop, desktop);

  await fleet.sync(phone, laptop);
  await fleet.sync(tablet, desktop);
  await fleet.sync(phone, tablet);
  expect(await noteTexts(tablet.workspace)).toEqual(['laptop', 'phone']);
});

test('a locked note opens elsewhere with the password that it was locked with', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  await phone.workspace.lock.setPassword(PASSWORD);
  await laptop.workspace.lock.setPassword('another password');
  await phone.workspace.lock.lock([note.id]);
  await fleet.sync(phone, laptop);

  expect(await laptop.workspace.library.search({ text: 'draft', limit: 9 })).toEqual([]);
  await expect(laptop.workspace.items.get(note.id, 'note')).rejects.toThrow('lock.needsGrant');
  await expect(laptop.workspace.lock.grant(note.id, { password: 'another password' })).rejects.toThrow();
  await laptop.workspace.lock.grant(note.id, { password: PASSWORD });
  expect(textIn((await laptop.workspace.items.get(note.id, 'note')).payload)).toBe('first draft');
});

test('what is written into a folder that was locked meanwhile ends up locked', async () => {
  const { fleet, phone, laptop } = await openFleet();
  const folder = await addFolder(phone.workspace, 'Diary');
  await fleet.sync(phone, laptop);
  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock([folder]);
  const { id } = await addNote(laptop.workspace, 'Tuesday', 'rain', folder);

  await fleet.sync(laptop, phone);
  for (const { device } of [phone, laptop]) {
    expect(device.records.get(id)?.content).toMatchObject({ form: 'sealed', title: null });
  }
});

test('no vault leaves a device on which nothing is locked', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  await phone.workspace.lock.setPassword(PASSWORD);
  await editNote(phone.workspace, note.id, 'public');
  await fleet.sync(phone, laptop);
  expect(laptop.device.vaults.all()).toEqual([]);
});

test('an edit made under the lock, against an unlock and more edits, leaves both texts locked', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock([note.id]);
  await fleet.sync(phone, laptop);
  for (const { workspace } of [phone, laptop]) await workspace.lock.grant(note.id, { password: PASSWORD });
  await phone.workspace.lock.unlock([note.id]);
  await editNote(phone.workspace, note.id, 'open');
  await editNote(laptop.workspace, note.id, 'secret');

  await fleet.sync(phone, laptop);
  for (const { device } of [phone, laptop]) {
    await device.settler.settle();
    expect(device.records.all().map(({ id }) => device.records.get(id)?.content?.form)).toEqual([
      'sealed',
      'sealed',
    ]);
  }
});

test('a kind that only a newer version knows is kept and passed on', async () => {
  const { fleet, phone, laptop, note } = await withSharedNote();
  const record = {
    ...phone.device.records.get(note.id)!,
    id: await phone.workspace.items.newId(),
    kind: 'hologram',
  };
  phone.device.records.put(record);

  await fleet.sync(phone, laptop);
  expect(laptop.device.records.get(record.id)).toEqual(record);
  expect((await laptop.workspace.library.counts()).notes).toBe(1);
});

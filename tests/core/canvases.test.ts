import { expect, test } from 'vitest';
import type { PayloadOf } from '@/core/kinds';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { blankPanel } from '@/core/storyboards/schema';
import { PASSWORD } from '../support/core';
import { harbour } from '../support/drawings';
import { openFleet } from '../support/sync/fleet';

type Photo = { type: 'image'; attachmentId: string; thumbnailId: string };

const ink = { type: 'drawing' as const, drawing: harbour(500, 500) };
const frame = { x: 0, y: 0, w: 90, h: 60, rot: 12 };

const PAYLOADS = {
  sketch: (): PayloadOf<'sketch'> => ink.drawing,
  board: (photo: Photo): PayloadOf<'board'> => ({
    elements: [photo, ink, { type: 'text' as const, text: 'Lighthouse' }].map((content) => ({
      id: content.type,
      ...frame,
      content,
    })),
  }),
  storyboard: (photo: Photo): PayloadOf<'storyboard'> => ({
    panels: [photo, ink].map((picture) => ({ ...blankPanel(picture.type), picture, caption: 'Lighthouse' })),
  }),
};

test.each([
  ['sketch', 0],
  ['board', 1],
  ['storyboard', 1],
] as const)('a %s syncs whole, and once locked shows nothing without the password', async (kind, hits) => {
  const { fleet, phone, laptop } = await openFleet();
  const stage = async (byte: number) =>
    (await uploadAttachment(phone.workspace.media, bytesSource(Uint8Array.of(byte)), { extension: 'png' }))
      .id;
  const payload = PAYLOADS[kind]({
    type: 'image',
    attachmentId: await stage(1),
    thumbnailId: await stage(2),
  });
  const { id } = await phone.workspace.items.create({ kind, folderId: null, title: 'Study', payload });
  const { items, library, lock, media } = laptop.workspace;
  const found = () => library.search({ text: 'lighthouse', limit: 5 });

  await fleet.sync(phone, laptop);
  expect((await items.get(id, kind)).payload).toEqual(payload);
  expect(await found()).toHaveLength(hits);

  await phone.workspace.lock.setPassword(PASSWORD);
  await phone.workspace.lock.lock([id]);
  await fleet.sync(phone, laptop);
  expect(await found()).toEqual([]);
  expect(await library.entry(id)).toMatchObject({ locked: true, preview: null });
  await expect(items.get(id, kind)).rejects.toThrow('lock.needsGrant');

  await lock.grant(id, { password: PASSWORD });
  const opened = await items.get(id, kind);
  expect(opened.payload).toEqual(payload);
  const bytes = await Promise.all(
    Object.keys(opened.attachments).map(async (attachment) => (await media.read(id, attachment))[0]),
  );
  expect(bytes.sort()).toEqual(kind === 'sketch' ? [] : [1, 2]);
});

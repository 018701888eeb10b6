import { expect } from 'vitest';
import { unedited } from '@/core/audio/edits';
import { KINDS, type Kind, type PayloadOf } from '@/core/kinds';
import type { Item } from '@/core/library/types';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { blankSequence } from '@/core/music/sequence';
import type { Workspace } from '@/core/workspace/types';
import { drawingOf, stroke } from './drawings';
import { notePayload } from './library';

/** In every attachment, and in the payload of every kind that holds text. */
export const SAMPLE_WORD = 'quokka';

const drawing = drawingOf([stroke('pen', [10, 10, 90, 40, 160, 20])]);
const hash = 'ab'.repeat(32);

const storedFile = (attachmentId: string, thumbnailId: string, extension: string, mime: string) => ({
  ...{ attachmentId, extension, mime, size: 100, video: null },
  picture: { width: 4, height: 3, thumbnailId, renditionId: null },
});

/** A payload of each kind, given two attachments that it may name. */
const SAMPLES: { [K in Kind]: (attachmentId: string, thumbnailId: string) => PayloadOf<K> } = {
  note: (attachmentId) => notePayload(SAMPLE_WORD, [attachmentId]),
  recording: (attachmentId) => ({
    attachmentId,
    sampleRate: 8_000,
    durationMs: 1_000,
    framesPerPeak: 4_000,
    peaks: [20, 90],
    edits: unedited(1_000),
  }),
  sequence: () => blankSequence(),
  sketch: () => drawing,
  image: (...ids) => ({ ...storedFile(...ids, 'png', 'image/png'), albumIds: [] }),
  video: (...ids) => ({
    ...storedFile(...ids, 'mp4', 'video/mp4'),
    video: { codec: null, durationMs: 900 },
    albumIds: [],
  }),
  board: (attachmentId, thumbnailId) => ({
    elements: [
      { id: 'a', x: 0, y: 0, w: 40, h: 30, rot: 5, content: { type: 'image', attachmentId, thumbnailId } },
      { id: 'b', x: 50, y: 0, w: 40, h: 30, rot: 0, content: { type: 'text', text: SAMPLE_WORD } },
    ],
  }),
  storyboard: (attachmentId, thumbnailId) => ({
    panels: [
      {
        id: 'a',
        picture: { type: 'image', attachmentId, thumbnailId },
        caption: SAMPLE_WORD,
        shot: 'wide',
        durationSec: 3,
      },
      { id: 'b', picture: { type: 'drawing', drawing }, caption: '', shot: 'closeUp', durationSec: 1.5 },
    ],
  }),
  table: () => ({ rows: 3, cols: 2, cells: { A1: '4', A2: '=A1*2', B1: SAMPLE_WORD } }),
  workout: () => ({
    date: '2026-03-02',
    exercises: [{ name: SAMPLE_WORD, sets: [{ reps: 10, weightKg: 50 }] }],
  }),
  weighIn: () => ({ date: '2026-03-02', weightKg: 72.4 }),
  file: (...ids) => ({
    ...storedFile(...ids, 'pdf', 'application/pdf'),
    receipt: { id: 'r', itemId: 'i', originalSha256: hash, sealedSha256: hash, signedAt: 1, deviceId: 'd' },
  }),
  signature: () => ({ paths: ['M0 0 L9 4 L0 8 Z'], box: { x: 0, y: 0, width: 9, height: 8 } }),
};

const contentOf = (kind: Kind, part: string) => Buffer.from(`${SAMPLE_WORD} ${kind} ${part}`);

/** One item of every kind, at its area's root. */
export async function addEveryKind(workspace: Workspace): Promise<Item[]> {
  const items: Item[] = [];
  for (const kind of Object.keys(KINDS) as Kind[]) {
    const upload = async (part: string) =>
      (await uploadAttachment(workspace.media, bytesSource(contentOf(kind, part)), { extension: 'bin' })).id;
    const ids = [await upload('original'), await upload('thumbnail')] as const;
    const payload = SAMPLES[kind](...ids);
    const item = await workspace.items.create({ kind, folderId: null, title: `A ${kind}`, payload });
    for (const id of ids) if (!(id in item.attachments)) await workspace.media.abort(id);
    items.push(item);
  }
  return items;
}

/** Reads each item and its media back. With a password, each must be locked, and is opened with it. */
export async function expectEveryKind(workspace: Workspace, items: Item[], password?: string) {
  for (const { id, kind, title, payload, attachments } of items) {
    if (password) {
      await expect(workspace.items.get(id, kind)).rejects.toThrow('lock.needsGrant');
      await workspace.lock.grant(id, { password });
    }
    expect(await workspace.items.get(id, kind)).toMatchObject({ title, payload, attachments });
    for (const attachmentId of Object.keys(attachments)) {
      const bytes = Buffer.from(await workspace.media.read(id, attachmentId));
      expect([contentOf(kind, 'original'), contentOf(kind, 'thumbnail')]).toContainEqual(bytes);
    }
  }
}

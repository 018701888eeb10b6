import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { idFromBytes } from '../records/ids';
import type { RecordStore } from '../records/store';
import type { PlainContent, StoredRecord } from '../records/types';
import { changed, LIVE, newRecord, stateOf, TOMBSTONE, ZERO_STAMP } from '../records/versions';
import { compareStamps, coversStamp } from './order';

/** Every device that meets the same losing content arrives at the same id, so there is one copy of it. */
function copyIdOf({ id, contentStamp: [, deviceId, counter] }: StoredRecord): string {
  return idFromBytes(sha256(utf8ToBytes(`${id} ${deviceId} ${counter}`)));
}

/** What has to be written so that the losing content is kept, if anything. */
export function copyFor(
  records: RecordStore,
  winner: StoredRecord,
  loser: StoredRecord,
): StoredRecord | undefined {
  if (loser.kind === 'folder') return undefined;
  const existing = records.get(copyIdOf(loser));
  if (existing) return followTrash(existing, loser, records.deviceId);
  if (coversStamp(winner.vector, loser.contentStamp) || areLiveAndEqual(winner, loser)) return undefined;
  return newCopy(loser, records.deviceId);
}

/** Its content stamp is zero, which every vector covers, so an untouched copy never gets a copy itself. */
function newCopy(loser: StoredRecord, deviceId: string): StoredRecord {
  const { kind, area, parentId, locked, trash, createdAt, updatedAt, deletedAt, content } = loser;
  return {
    ...newRecord({ id: copyIdOf(loser), kind, area, parentId, locked }, deviceId, createdAt),
    copyOf: loser.id,
    contentStamp: ZERO_STAMP,
    trash,
    updatedAt,
    deletedAt,
    content,
  };
}

/** The losing content was deleted or restored elsewhere, before that device had heard of the copy. */
function followTrash(copy: StoredRecord, loser: StoredRecord, deviceId: string): StoredRecord | undefined {
  const savedSince = compareStamps(copy.contentStamp, ZERO_STAMP) !== 0;
  if (savedSince || loser.trash <= copy.trash) return undefined;
  const content = stateOf(loser) === TOMBSTONE ? null : (copy.content ?? loser.content);
  return { ...changed(copy, deviceId), trash: loser.trash, deletedAt: loser.deletedAt, content };
}

function areLiveAndEqual(a: StoredRecord, b: StoredRecord): boolean {
  if (stateOf(a) !== LIVE || stateOf(b) !== LIVE) return false;
  if (a.content?.form !== 'plain' || b.content?.form !== 'plain') return false;
  return plainText(a.content) === plainText(b.content);
}

function plainText({ title, payload, attachments }: PlainContent): string {
  return JSON.stringify([title, payload, attachments.map(({ id, sha256: hash }) => [id, hash])]);
}

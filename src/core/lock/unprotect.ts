import { metaOf, type RecordRow } from '../records/rows';
import type { RecordStore } from '../records/store';
import type { Content, RecordMeta } from '../records/types';
import { changed, stateOf, TOMBSTONE } from '../records/versions';
import type { Access } from './access';

/**
 * Stores `root`, which now lies in no protected folder, and lifts protection from all that it alone
 * covered. What is locked itself stays so, and shows its name again. The `Settler` decrypts the blobs.
 */
export function storeUncovered(records: RecordStore, access: Access, row: RecordRow, root: RecordMeta): void {
  const metaFor = (each: RecordRow): RecordMeta =>
    each === row ? root : changed(metaOf(each), records.deviceId);
  const freed = root.locked ? [] : records.subtree(row, (child) => !child.locked);
  const stillLocked = root.locked
    ? [row]
    : freed.flatMap(({ id }) => records.children(id)).filter(({ locked }) => locked);

  // Everything is read first: each write changes which lock covers the rest.
  const opened = freed.map((each): [RecordMeta, Content | null] => [
    metaFor(each),
    stateOf(each) === TOMBSTONE ? null : access.content(each),
  ]);
  for (const [meta, content] of opened) records.put({ ...meta, unlocks: meta.locks, content });
  for (const each of stillLocked) {
    const content = records.content(each);
    const title = access.head(each)?.title ?? each.title;
    records.put({ ...metaFor(each), content: content?.form === 'sealed' ? { ...content, title } : content });
  }
}

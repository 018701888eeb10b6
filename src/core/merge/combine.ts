import type { Content, StoredRecord } from '../records/types';
import { stateOf, TOMBSTONE } from '../records/versions';
import { compareStamps, covers, maximum } from './order';

export interface Combined {
  record: StoredRecord;
  /** Set when the two were concurrent and held different contents. */
  rivals?: { winner: StoredRecord; loser: StoredRecord };
}

/** The version that follows from both. `incoming` must hold a change that `local` has not seen. */
export function combine(local: StoredRecord, incoming: StoredRecord): Combined {
  const descends = covers(incoming.vector, local.vector);
  const contentOrder = compareStamps(incoming.contentStamp, local.contentStamp);
  const incomingLeads = descends || (contentOrder || compareTrash(incoming, local)) > 0;
  const [winner, loser] = incomingLeads ? [incoming, local] : [local, incoming];
  const content =
    contentOrder === 0 && stateOf(winner) !== TOMBSTONE
      ? eitherForm(local.content, incoming.content, descends)
      : winner.content;
  if (descends) return { record: { ...incoming, content } };

  const later = (field: 'parentStamp' | 'lockedStamp'): StoredRecord =>
    compareStamps(incoming[field], local[field]) > 0 ? incoming : local;
  const { parentId, parentStamp } = later('parentStamp');
  const { locked, lockedStamp } = later('lockedStamp');
  return {
    record: {
      ...winner,
      content,
      parentId,
      parentStamp,
      locked,
      lockedStamp,
      vector: maximum(local.vector, incoming.vector),
      locks: maximum(local.locks, incoming.locks),
      unlocks: maximum(local.unlocks, incoming.unlocks),
    },
    rivals: contentOrder === 0 ? undefined : { winner, loser },
  };
}

/** The time only settles which of two equal deletions is shown, the same way on every device. */
function compareTrash(a: StoredRecord, b: StoredRecord): number {
  return a.trash - b.trash || (a.deletedAt ?? 0) - (b.deletedAt ?? 0);
}

/**
 * Two forms of the same content. Plaintext is preferred, since the store can encrypt it without a password
 * but never the reverse. Otherwise the local form stays, so that locking a video does not send it again.
 */
function eitherForm(local: Content | null, incoming: Content | null, descends: boolean): Content | null {
  if (!local || !incoming) return local ?? incoming;
  if (local.form === 'plain') return local;
  if (incoming.form === 'plain' || (descends && incoming.vaultId !== local.vaultId)) return incoming;
  return { ...local, title: incoming.title ?? local.title };
}

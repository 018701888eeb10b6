import type { RecordMeta, Stamp, Vector } from '../records/types';

/** Whether `vector` has seen every change that `other` has. */
export function covers(vector: Vector, other: Vector): boolean {
  return Object.entries(other).every(([deviceId, count]) => (vector[deviceId] ?? 0) >= count);
}

export function coversStamp(vector: Vector, [, deviceId, counter]: Stamp): boolean {
  return (vector[deviceId] ?? 0) >= counter;
}

export function maximum(a: Vector, b: Vector): Vector {
  const result = { ...a };
  for (const [deviceId, count] of Object.entries(b)) result[deviceId] = Math.max(count, a[deviceId] ?? 0);
  return result;
}

/** By rev, then device. Zero only for one and the same change. */
export function compareStamps([revA, deviceA]: Stamp, [revB, deviceB]: Stamp): number {
  return revA - revB || Number(deviceA > deviceB) - Number(deviceA < deviceB);
}

type Lineage = Pick<RecordMeta, 'id' | 'kind' | 'copyOf'>;

/**
 * Folders first, so that an item finds its folder's protection. Then copies, deepest first, so that a merge
 * finds the copy that another device has made already. Records of one rank keep the order that they came in.
 */
export function inMergeOrder<Entry extends Lineage>(entries: Entry[]): Entry[] {
  const originals = new Map(entries.map(({ id, copyOf }) => [id, copyOf]));
  const rankOf = ({ kind, copyOf }: Lineage): number => {
    if (kind === 'folder') return Number.MAX_SAFE_INTEGER;
    const ancestors = new Set<string>();
    for (let id = copyOf; id && !ancestors.has(id); id = originals.get(id) ?? null) ancestors.add(id);
    return ancestors.size;
  };
  return entries
    .map((entry) => ({ entry, rank: rankOf(entry) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ entry }) => entry);
}

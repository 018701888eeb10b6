import type { RecordMeta, Stamp, Vector } from './types';

export const LIVE = 0;
export const TRASHED = 1;
export const TOMBSTONE = 2;

/** The content stamp of a conflict copy: every vector covers it. */
export const ZERO_STAMP: Stamp = [0, '', 0];

export function stateOf({ trash }: { trash: number }): number {
  return trash % 3;
}

export function revOf(vector: Vector): number {
  return Object.values(vector).reduce((sum, count) => sum + count, 0);
}

export function raised(vector: Vector, deviceId: string): Vector {
  return { ...vector, [deviceId]: (vector[deviceId] ?? 0) + 1 };
}

export function isProtected({ locks, unlocks }: Pick<RecordMeta, 'locks' | 'unlocks'>): boolean {
  return Object.entries(locks).some(([deviceId, count]) => count !== unlocks[deviceId]);
}

type StampField = 'contentStamp' | 'parentStamp' | 'lockedStamp';

/** One local change: raises this device's entry, and stamps the given fields. */
export function changed<Meta extends RecordMeta>(
  record: Meta,
  deviceId: string,
  ...fields: StampField[]
): Meta {
  const vector = raised(record.vector, deviceId);
  const stamp: Stamp = [revOf(vector), deviceId, vector[deviceId] ?? 0];
  return { ...record, vector, ...Object.fromEntries(fields.map((field) => [field, stamp])) };
}

/** The local change that protects a record. */
export function withProtection<Meta extends RecordMeta>(record: Meta, deviceId: string): Meta {
  return { ...changed(record, deviceId), locks: raised(record.locks, deviceId) };
}

type Birth = Pick<RecordMeta, 'id' | 'kind' | 'area' | 'parentId'> & { locked?: boolean };

export function newRecord(birth: Birth, deviceId: string, now: number): RecordMeta {
  const stamp: Stamp = [1, deviceId, 1];
  return {
    locked: false,
    ...birth,
    trash: LIVE,
    copyOf: null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    vector: { [deviceId]: 1 },
    contentStamp: stamp,
    parentStamp: stamp,
    lockedStamp: stamp,
    locks: {},
    unlocks: {},
  };
}

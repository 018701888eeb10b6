import { z } from 'zod';
import { AREAS } from '../kinds/areas';
import { vaultSchema } from '../lock/vaults';
import { BLOB_NAME } from '../media/blobs';
import { ID_PATTERN } from '../records/ids';
import type { StoredRecord } from '../records/types';
import { stateOf, TOMBSTONE } from '../records/versions';
import { covers, coversStamp } from './order';

export const MAX_ATTACHMENTS = 20_000;
const MAX_DEVICES = 256;
/** In UTF-16 units; far above what the interface allows. */
const MAX_TITLE_UNITS = 2_000;
const MAX_DATE = 8.64e15;

export const idSchema = z.string().regex(ID_PATTERN);
export const blobNameSchema = z.string().regex(BLOB_NAME);
const bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array && value.length > 0);
const count = z
  .int()
  .nonnegative()
  .max(2 ** 40);
const time = z.int().min(-MAX_DATE).max(MAX_DATE);
const title = z.string().max(MAX_TITLE_UNITS);
const hash = z.string().regex(/^[0-9a-f]{64}$/);
const stamp = z.tuple([count, z.string().regex(/^([0-9a-f]{16})?$/), count]);

export const vectorSchema = z
  .record(z.string().regex(/^[0-9a-f]{16}$/), count.positive())
  .refine((vector) => Object.keys(vector).length <= MAX_DEVICES);

const attachment = z
  .object({
    id: idSchema,
    extension: z.string().regex(/^[a-z0-9]{0,16}$/),
    size: z.int().nonnegative(),
    sha256: hash,
    blob: blobNameSchema,
    key: hash.optional(),
  })
  .refine(({ key, blob, sha256 }) => key !== undefined || blob.startsWith(sha256));

const content = z.discriminatedUnion('form', [
  z.object({
    form: z.literal('plain'),
    title,
    payload: z.string(),
    attachments: z.array(attachment).max(MAX_ATTACHMENTS),
  }),
  z.object({
    form: z.literal('sealed'),
    vaultId: vaultSchema.shape.id,
    title: title.nullable(),
    head: bytes,
    body: bytes,
    blobs: z.array(blobNameSchema).max(MAX_ATTACHMENTS),
  }),
]);

/**
 * A record from another device or a backup. Its kind and payload are not judged here: one that this version
 * cannot read is kept and passed on, and the damage is reported when it is opened.
 */
export const recordSchema: z.ZodType<StoredRecord> = z
  .object({
    id: idSchema,
    kind: z.string().regex(/^[a-zA-Z]{1,40}$/),
    area: z.enum(AREAS),
    parentId: idSchema.nullable(),
    locked: z.boolean(),
    trash: count,
    copyOf: idSchema.nullable(),
    createdAt: time,
    updatedAt: time,
    deletedAt: time.nullable(),
    vector: vectorSchema,
    contentStamp: stamp,
    parentStamp: stamp,
    lockedStamp: stamp,
    locks: vectorSchema,
    unlocks: vectorSchema,
    content: content.nullable(),
  })
  .refine(isCoherent);

function isCoherent(record: StoredRecord): boolean {
  const { id, vector, contentStamp, parentStamp, lockedStamp } = record;
  return (
    (record.content === null) === (stateOf(record) === TOMBSTONE) &&
    record.parentId !== id &&
    record.copyOf !== id &&
    [contentStamp, parentStamp, lockedStamp].every((each) => coversStamp(vector, each)) &&
    covers(record.locks, record.unlocks)
  );
}

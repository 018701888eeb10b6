import { z } from 'zod';
import { AppError } from '../errors';
import { vaultSchema } from '../lock/vaults';
import { blobNameSchema, idSchema, MAX_ATTACHMENTS, vectorSchema } from '../merge/schema';

export const PROTOCOL_VERSION = 1;
export const MAX_NAME_LENGTH = 80;
/** Of a manifest or a list of wanted ids. */
export const PAGE_LENGTH = 2_000;
export const MAX_RECORDS = 1_000_000;
/** One for each value of an id's first byte. */
export const BUCKETS = 256;
export const CHUNK_BYTES = 1 << 20;
const MAX_VAULTS = 1_000;

const size = z.int().nonnegative();
const skipSchema = z.object({ id: idSchema, reason: z.enum(['space', 'damaged']) });
export type Skip = z.infer<typeof skipSchema>;

const manifestEntry = z.object({
  id: idSchema,
  rev: size,
  updatedAt: z.number(),
  deletedAt: z.number().nullable(),
  vector: vectorSchema,
});
export type ManifestEntry = z.infer<typeof manifestEntry>;

export const messageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    version: z.int(),
    name: z.string().max(MAX_NAME_LENGTH),
    port: size.max(65_535),
  }),
  z.object({ type: z.literal('digest'), buckets: z.array(z.string().max(32)).length(BUCKETS) }),
  z.object({ type: z.literal('manifest'), items: z.array(manifestEntry).max(PAGE_LENGTH) }),
  z.object({ type: z.literal('want'), ids: z.array(idSchema).max(PAGE_LENGTH) }),
  z.object({ type: z.literal('offer'), weight: size, vaults: z.array(vaultSchema).max(MAX_VAULTS) }),
  z.object({
    type: z.literal('item'),
    /** A record. The `head` and `body` of sealed content follow as two chunks. */
    item: z.custom<{ content?: { form: unknown } | null }>((item) => item instanceof Object),
    blobs: z.array(blobNameSchema).max(MAX_ATTACHMENTS),
    /** Null for a blob that the sender has lost. */
    sizes: z.array(size.nullable()).max(MAX_ATTACHMENTS),
  }),
  z.object({ type: z.literal('need'), blobs: z.array(blobNameSchema).max(PAGE_LENGTH) }),
  z.object({ type: z.literal('written'), ids: z.array(idSchema), skipped: z.array(skipSchema) }),
  /** Closes a series of the messages above. */
  z.object({ type: z.literal('end') }),
  z.object({ type: z.literal('stop'), cause: z.string().max(40) }),
]);

export type Message = z.infer<typeof messageSchema>;
export type MessageOf<Type extends Message['type']> = Extract<Message, { type: Type }>;

/** A cause, as it reads here and on the other device. Any other is told only as "stopped". */
const CAUSES: { cause: string; here: AppError['code']; there: AppError['code'] }[] = [
  { cause: 'cancelled', here: 'sync.cancelled', there: 'sync.otherCancelled' },
  { cause: 'full', here: 'core.diskFull', there: 'sync.otherFull' },
  { cause: 'locked', here: 'sync.locked', there: 'sync.otherLocked' },
  { cause: 'busy', here: 'sync.busy', there: 'sync.otherBusy' },
  { cause: 'version', here: 'sync.otherVersion', there: 'sync.otherVersion' },
];

export function stopMessage({ code }: AppError): Message {
  return { type: 'stop', cause: CAUSES.find(({ here }) => here === code)?.cause ?? 'stopped' };
}

export function stopCause(message: MessageOf<'stop'>): AppError {
  return new AppError(CAUSES.find(({ cause }) => cause === message.cause)?.there ?? 'sync.otherStopped');
}

import { base64 } from '@scure/base';
import { z } from 'zod';
import { AppError } from '../errors';
import { adoptionSchema, vaultSchema } from '../lock/vaults';
import { blobNameSchema, recordSchema } from '../merge/schema';
import type { StoredRecord } from '../records/types';

export const MANIFEST_ENTRY = 'backup.json';
export const RECORDS_ENTRY = 'records.jsonl';
export const MEDIA_FOLDER = 'media/';
export const FORMAT = 'creative-notes-backup';
export const VERSION = 1;

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  vaults: z.array(vaultSchema),
  adoptions: z.array(adoptionSchema),
  /** Media that was missing or damaged already when the backup was made. */
  unreadable: z.array(blobNameSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

function parsed<Value>(read: () => Value, code: 'backup.damaged' | 'backup.foreign'): Value {
  try {
    return read();
  } catch {
    throw new AppError(code);
  }
}

export function parseManifest(text: string): Manifest {
  const anyVersion = z.looseObject({ format: z.literal(FORMAT), version: z.int() });
  const manifest = parsed(() => anyVersion.parse(JSON.parse(text)), 'backup.foreign');
  if (manifest.version > VERSION) throw new AppError('backup.newer');
  return parsed(() => manifestSchema.parse(manifest), 'backup.damaged');
}

/** One line of JSON, with ciphertext in base64. */
export function recordLine(record: StoredRecord): string {
  const { content } = record;
  const encoded = content?.form === 'sealed' && {
    ...content,
    head: base64.encode(content.head),
    body: base64.encode(content.body),
  };
  return `${JSON.stringify({ ...record, content: encoded || content })}\n`;
}

export function parseRecordLine(line: Uint8Array): StoredRecord {
  return parsed(() => {
    const record = JSON.parse(new TextDecoder().decode(line)) as { content: Record<string, string> | null };
    const { form, head = '', body = '' } = record.content ?? {};
    const decoded = form === 'sealed' && {
      ...record.content,
      head: base64.decode(head),
      body: base64.decode(body),
    };
    return recordSchema.parse({ ...record, content: decoded || record.content });
  }, 'backup.damaged');
}

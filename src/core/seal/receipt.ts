import { z } from 'zod';

const sha256 = z.string().regex(/^[0-9a-f]{64}$/);

export const receiptSchema = z.object({
  id: z.string(),
  /** The original. */
  itemId: z.string(),
  originalSha256: sha256,
  sealedSha256: sha256,
  signedAt: z.number(),
  deviceId: z.string(),
});

export type Receipt = z.infer<typeof receiptSchema>;

/** The receipt as text that a person reads and `sha256sum -c` checks: all but its last line are comments. */
export function receiptText(receipt: Receipt, fileName: string, remarks: string[]): string {
  const comments = remarks.flatMap((remark) => remark.split(/[\r\n]+/)).map((line) => `# ${line}\n`);
  return `${comments.join('')}${receipt.sealedSha256}  ${fileName}\n`;
}

import { z } from 'zod';

/** An imported file: its untouched bytes, and what the importing device drew from them. */
export const storedFileSchema = z.object({
  attachmentId: z.string(),
  extension: z.string(),
  mime: z.string(),
  size: z.int().nonnegative(),
  picture: z
    .object({
      width: z.number().positive(),
      height: z.number().positive(),
      thumbnailId: z.string(),
      renditionId: z.string().nullable(),
    })
    .nullable(),
  video: z.object({ codec: z.string().nullable(), durationMs: z.number().nonnegative() }).nullable(),
});

export type StoredFile = z.infer<typeof storedFileSchema>;

export function attachmentsOf({ attachmentId, picture }: StoredFile): string[] {
  return [attachmentId, picture?.thumbnailId, picture?.renditionId].filter((id) => typeof id === 'string');
}

/** The attachment that every platform can show. */
export function displayIdOf({ attachmentId, picture }: StoredFile): string {
  return picture?.renditionId ?? attachmentId;
}

import { defineKind } from '../kinds/definition';
import { receiptSchema } from '../seal/receipt';
import { attachmentsOf, storedFileSchema } from './stored';

export const fileKind = defineKind({
  area: 'files',
  // The receipt lives in the sealed copy, so that the two are locked, synced and trashed together.
  schema: storedFileSchema.extend({ receipt: receiptSchema.nullable() }),
  text: () => '',
  preview: ({ extension, mime, size, picture, receipt }) => ({
    extension,
    mime,
    size,
    thumbnailId: picture?.thumbnailId ?? null,
    sealed: receipt !== null,
  }),
  attachmentIds: (file) => attachmentsOf(file),
});

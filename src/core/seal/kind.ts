import { defineKind } from '../kinds/definition';
import { signatureSchema } from './signature';

export const signatureKind = defineKind({
  area: 'files',
  unlisted: 'uncounted',
  schema: signatureSchema,
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

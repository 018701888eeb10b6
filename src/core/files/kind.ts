import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const fileKind = defineKind({
  area: 'files',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const sequenceKind = defineKind({
  area: 'music',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const boardKind = defineKind({
  area: 'boards',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

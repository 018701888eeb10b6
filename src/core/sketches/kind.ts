import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const sketchKind = defineKind({
  area: 'sketches',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

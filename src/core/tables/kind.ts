import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const tableKind = defineKind({
  area: 'tables',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

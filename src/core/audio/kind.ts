import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const recordingKind = defineKind({
  area: 'recordings',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

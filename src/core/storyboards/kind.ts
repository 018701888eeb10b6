import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const storyboardKind = defineKind({
  area: 'storyboards',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const imageKind = defineKind({
  area: 'images',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

export const videoKind = defineKind({
  area: 'videos',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

import { miniatureOf } from '../drawing/miniature';
import { drawingSchema } from '../drawing/schema';
import { defineKind } from '../kinds/definition';

export const sketchKind = defineKind({
  area: 'sketches',
  schema: drawingSchema,
  text: () => '',
  preview: (drawing) => miniatureOf(drawing, 2000),
  attachmentIds: () => [],
});

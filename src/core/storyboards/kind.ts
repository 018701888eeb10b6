import { attachmentsOf, glimpseOf } from '../drawing/picture';
import { defineKind } from '../kinds/definition';
import { runningTimeMs, storyboardSchema } from './schema';

export const PREVIEW_PANELS = 3;
const PREVIEW_INK_BYTES = 550;

export const storyboardKind = defineKind({
  area: 'storyboards',
  schema: storyboardSchema,
  text: ({ panels }) => panels.map(({ caption }) => caption).join('\n'),
  preview: ({ panels }) => ({
    count: panels.length,
    runningTimeMs: runningTimeMs(panels),
    opening: panels
      .slice(0, PREVIEW_PANELS)
      .map(({ picture }) => picture && glimpseOf(picture, PREVIEW_INK_BYTES)),
  }),
  attachmentIds: ({ panels }) => panels.flatMap(({ picture }) => (picture ? attachmentsOf(picture) : [])),
});

import { defineKind } from '../kinds/definition';
import { lengthOf } from './edits';
import { outlineOf, THUMBNAIL_COLUMNS } from './outline';
import { recordingSchema } from './recording';

export const recordingKind = defineKind({
  area: 'recordings',
  schema: recordingSchema,
  text: () => '',
  preview: (recording) => ({
    durationMs: lengthOf(recording.edits.trim),
    peaks: outlineOf(recording, THUMBNAIL_COLUMNS),
  }),
  attachmentIds: (recording) => [recording.attachmentId],
});

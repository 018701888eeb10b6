import { z } from 'zod';
import { attachmentsOf, storedFileSchema } from '../files/stored';
import { defineKind } from '../kinds/definition';

function albumKind(area: 'images' | 'videos') {
  return defineKind({
    area,
    schema: storedFileSchema.extend({ albumIds: z.array(z.string()) }),
    text: () => '',
    preview: ({ picture, video }) => ({
      thumbnailId: picture?.thumbnailId ?? null,
      durationMs: video?.durationMs ?? 0,
    }),
    attachmentIds: (file) => attachmentsOf(file),
    albumIds: ({ albumIds }) => albumIds,
  });
}

export const imageKind = albumKind('images');
export const videoKind = albumKind('videos');

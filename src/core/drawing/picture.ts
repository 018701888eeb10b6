import { z } from 'zod';
import { miniatureOf, type Miniature } from './miniature';
import { drawingSchema } from './schema';

/** What boards and storyboards both hold: a photo, a clip or ink. */
export const imageSchema = z.object({
  type: z.literal('image'),
  attachmentId: z.string(),
  thumbnailId: z.string(),
});
export const videoSchema = imageSchema.extend({ type: z.literal('video') });
export const inkSchema = z.object({ type: z.literal('drawing'), drawing: drawingSchema });

export type Picture = z.infer<typeof imageSchema | typeof videoSchema | typeof inkSchema>;

/** A picture on a card. */
export type Glimpse = { thumbnailId: string } | { miniature: Miniature };

export function glimpseOf(picture: Picture, bytes: number): Glimpse {
  return picture.type === 'drawing'
    ? { miniature: miniatureOf(picture.drawing, bytes) }
    : { thumbnailId: picture.thumbnailId };
}

export function attachmentsOf(picture: Picture): string[] {
  return picture.type === 'drawing' ? [] : [picture.attachmentId, picture.thumbnailId];
}

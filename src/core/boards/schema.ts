import { z } from 'zod';
import { hasUniqueIds } from '../drawing/order';
import { imageSchema, inkSchema, videoSchema } from '../drawing/picture';

export const MAX_TEXT_LENGTH = 2000;

/** `x` and `y` are the centre, about which it is turned `rot` degrees clockwise. */
const frameSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
  rot: z.number(),
});
export type Frame = z.infer<typeof frameSchema>;

const contentSchema = z.discriminatedUnion('type', [
  imageSchema,
  videoSchema,
  inkSchema,
  z.object({ type: z.literal('text'), text: z.string().max(MAX_TEXT_LENGTH) }),
]);
export type ElementContent = z.infer<typeof contentSchema>;

const elementSchema = frameSchema.extend({ id: z.string(), content: contentSchema });
export type BoardElement = z.infer<typeof elementSchema>;

/** Elements run from back to front. */
export const boardSchema = z.object({ elements: z.array(elementSchema).refine(hasUniqueIds) });

import { z } from 'zod';
import { strokePath, strokePolygons } from '../drawing/outline';
import { boundsOf } from '../drawing/points';
import type { Stroke } from '../drawing/schema';

export const signatureSchema = z.object({
  /** SVG path data, one filled outline for each stroke. */
  paths: z.array(z.string().regex(/^[MLQZ\d .-]+$/)).min(1),
  /** The smallest box around the ink, in the paths' units. */
  box: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number().positive(),
    height: z.number().positive(),
  }),
});

export type Signature = z.infer<typeof signatureSchema>;

export function signatureFrom(strokes: Stroke[]): Signature {
  return { paths: strokes.map(strokePath), box: boundsOf(strokes.flatMap(strokePolygons).flat()) };
}

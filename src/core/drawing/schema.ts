import { z } from 'zod';

export const TOOLS = ['pencil', 'pen', 'eraser', 'line', 'rectangle', 'ellipse', 'fill'] as const;
export type Tool = (typeof TOOLS)[number];

/** Roles that each theme colours in its own way, so that ink shows on every paper. */
export const INKS = ['ink', 'red', 'orange', 'yellow', 'green', 'blue', 'violet', 'grey'] as const;
export type Ink = (typeof INKS)[number];

export const MAX_SIDE = 2000;

/** x, y, x, y… A stroke may run off the page, but not far. */
const pointsSchema = z
  .array(
    z
      .number()
      .min(-MAX_SIDE)
      .max(2 * MAX_SIDE),
  )
  .min(2)
  .refine((points) => points.length % 2 === 0);

const strokeSchema = z.object({
  tool: z.enum(TOOLS),
  /** An ink, or a fixed `#rrggbb`. */
  color: z.string().regex(new RegExp(`^(${INKS.join('|')}|#[0-9a-f]{6})$`)),
  width: z.number().min(0).max(200),
  /** The hand's path, a shape's two corners, or a fill's outer edge. */
  points: pointsSchema,
  /** The islands that a fill leaves out. */
  holes: z.array(pointsSchema).optional(),
});
export type Stroke = z.infer<typeof strokeSchema>;

const sideSchema = z.int().min(1).max(MAX_SIDE);

/** A page in units of its own, whatever the screen. Strokes are in painting order. */
export const drawingSchema = z.object({
  width: sideSchema,
  height: sideSchema,
  strokes: z.array(strokeSchema),
});
export type Drawing = z.infer<typeof drawingSchema>;

export function blankDrawing(width = 1000, height = 750): Drawing {
  return { width, height, strokes: [] };
}

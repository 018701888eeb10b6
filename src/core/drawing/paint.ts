import { strokePath } from './outline';
import type { Drawing, Ink, Stroke } from './schema';

export interface InkPalette {
  paper: string;
  inks: Record<Ink, string>;
}

/** An ink, a fixed colour, or `paper`, which is what the eraser paints. */
export const paintOf = (stroke: Stroke): string => (stroke.tool === 'eraser' ? 'paper' : stroke.color);

export const opacityOf = (stroke: Stroke): number => (stroke.tool === 'pencil' ? 0.72 : 1);

export function resolvePaint(paint: string, palette: InkPalette): string {
  if (paint === 'paper') return palette.paper;
  return paint.startsWith('#') ? paint : palette.inks[paint as Ink];
}

/** A whole SVG document, paper included. The drawing must have passed its schema. */
export function drawingToSvg({ width, height, strokes }: Drawing, palette: InkPalette): string {
  const paths = strokes.map((stroke) => {
    const fill = resolvePaint(paintOf(stroke), palette);
    return `<path d="${strokePath(stroke)}" fill="${fill}" fill-opacity="${opacityOf(stroke)}"/>`;
  });
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">` +
    `<rect width="${width}" height="${height}" fill="${palette.paper}"/>${paths.join('')}</svg>`
  );
}

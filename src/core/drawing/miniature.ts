import { centreLines, lineWidth } from './outline';
import { opacityOf, paintOf } from './paint';
import { boundsOf, tenths, thin, toPoints, type Point } from './points';
import type { Drawing, Stroke } from './schema';

/** Path data, paint, line width (zero for a fill) and opacity. A tuple, since every byte is stored per card. */
type Mark = [d: string, paint: string, lineWidth: number, opacity: number];

/** A likeness of a drawing that is small enough for a list to read. */
export interface Miniature {
  width: number;
  height: number;
  marks: Mark[];
}

const SIDE = 300;
const TOLERANCES = [0.4, 0.8, 1.6, 3];
/** No stroke takes fewer bytes, which bounds how many are worth looking at. */
const SMALLEST_STROKE = 12;

function linePath(line: Point[], scale: number, tolerance: number): string {
  const points = thin(line, tolerance / scale).map(({ x, y }) => ({
    x: Math.round(x * scale),
    y: Math.round(y * scale),
  }));
  const steps = points.slice(1).map(({ x, y }, at) => `${x - points[at]!.x} ${y - points[at]!.y}`);
  return `M${points[0]!.x} ${points[0]!.y}l${steps.join(' ') || '0 0'}`.replaceAll(' -', '-');
}

function marksOf(strokes: Stroke[], scale: number, tolerance: number): Mark[] {
  const marks: Mark[] = [];
  for (const stroke of strokes) {
    const d = centreLines(stroke)
      .map((line) => linePath(line, scale, tolerance))
      .join('');
    const width = stroke.tool === 'fill' ? 0 : Math.max(1, tenths(lineWidth(stroke) * scale));
    const mark: Mark = [d, paintOf(stroke), width, opacityOf(stroke)];
    const last = marks.at(-1);
    if (last && last[1] === mark[1] && last[2] === mark[2] && last[3] === mark[3]) last[0] += d;
    else marks.push(mark);
  }
  return marks;
}

/** Roughly how much of the page a stroke colours. */
function weightOf(stroke: Stroke): number {
  const { width, height } = boundsOf(toPoints(stroke.points));
  return stroke.tool === 'fill' ? width * height : (width + height + 1) * lineWidth(stroke);
}

/** Gives up detail first, and then the slightest strokes, until the marks fit in `bytes` of JSON. */
export function miniatureOf(drawing: Drawing, bytes: number): Miniature {
  const scale = SIDE / Math.max(drawing.width, drawing.height);
  const page = { width: tenths(drawing.width * scale), height: tenths(drawing.height * scale) };
  const ranked = drawing.strokes
    .map((stroke, order) => ({ stroke, order, weight: weightOf(stroke) }))
    .sort((a, b) => b.weight - a.weight);
  let count = Math.min(ranked.length, Math.floor(bytes / SMALLEST_STROKE));
  for (let attempt = 0; count > 0; attempt++) {
    const kept = ranked.slice(0, count).sort((a, b) => a.order - b.order);
    const marks = marksOf(
      kept.map(({ stroke }) => stroke),
      scale,
      TOLERANCES[Math.min(attempt, TOLERANCES.length - 1)]!,
    );
    if (JSON.stringify(marks).length <= bytes) return { ...page, marks };
    if (attempt >= TOLERANCES.length - 1) count = Math.floor(count * 0.8);
  }
  return { ...page, marks: [] };
}

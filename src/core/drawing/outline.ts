import { getStrokeOutlinePoints, getStrokePoints, type StrokePoint } from 'perfect-freehand';
import { between, boundsOf, clamp, distance, tenths, toPoints, type Point } from './points';
import type { Stroke } from './schema';

/** The area that a stroke covers, under the non-zero rule. Screen, fill and export all start from it. */
interface Outline {
  rings: Point[][];
  /** The rings' points are then the controls of a quadratic spline. */
  curved: boolean;
}

const PENCIL_SHARE = 0.6;
/** The gap between two samples at which a pen's line is at its thinnest. */
const FAST_GAP = 50;

export const lineWidth = ({ tool, width }: Pick<Stroke, 'tool' | 'width'>): number =>
  tool === 'pencil' ? width * PENCIL_SHARE : tool === 'eraser' ? width * 3 : width;

function arc(centre: Point, rx: number, ry: number, from = 0, sweep = 2 * Math.PI): Point[] {
  const steps = Math.ceil(sweep * Math.sqrt(Math.max(rx, ry))) + 4;
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = from + (sweep * step) / steps;
    return { x: centre.x + rx * Math.cos(angle), y: centre.y + ry * Math.sin(angle) };
  });
}

function capsule(from: Point, to: Point, radius: number): Point[] {
  const across = Math.atan2(to.y - from.y, to.x - from.x) + Math.PI / 2;
  return [
    ...arc(from, radius, radius, across, Math.PI),
    ...arc(to, radius, radius, across + Math.PI, Math.PI),
  ];
}

/** A rectangle's or an ellipse's edge, `grow` outside the corners that were dragged. */
function shapeEdge(stroke: Stroke, grow: number): Point[] {
  const box = boundsOf(toPoints(stroke.points));
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const [rx, ry] = [box.width / 2 + grow, box.height / 2 + grow];
  if (rx < 0 || ry < 0) return [];
  if (stroke.tool === 'ellipse') return arc(centre, rx, ry);
  return toPoints([-rx, -ry, rx, -ry, rx, ry, -rx, ry, -rx, -ry]).map(({ x, y }) => ({
    x: centre.x + x,
    y: centre.y + y,
  }));
}

/** perfect-freehand's outline crosses itself where the hand turns back, which leaves a notch; whole caps do not. */
function splitAtReversals(path: StrokePoint[]): StrokePoint[][] {
  const runs: StrokePoint[][] = [[]];
  path.forEach((point, at) => {
    runs.at(-1)!.push(point);
    const vector = path[at + 1]?.vector;
    if (vector && point.vector[0] * vector[0] + point.vector[1] * vector[1] < 0)
      runs.push([{ ...point, vector }]);
  });
  return runs;
}

function freehand(stroke: Stroke, points: Point[]): Point[][] {
  let pressure = 0.5;
  const samples = points.map((point, at) => {
    const speed = clamp(distance(point, points[at - 1] ?? point) / FAST_GAP, 0, 1);
    pressure += (0.75 - 0.55 * speed - pressure) * 0.3;
    return [point.x, point.y, pressure];
  });
  const path = getStrokePoints(samples, { size: 2, streamline: 0.25, last: true });
  const nib = {
    size: lineWidth(stroke),
    thinning: stroke.tool === 'pen' ? 0.6 : 0,
    smoothing: 0.3,
    simulatePressure: false,
    last: true,
  };
  return splitAtReversals(path).map((run) => getStrokeOutlinePoints(run, nib).map(([x, y]) => ({ x, y })));
}

function outlineOf(stroke: Stroke): Outline {
  const points = toPoints(stroke.points);
  const radius = lineWidth(stroke) / 2;
  if (stroke.tool === 'fill') return { rings: centreLines(stroke), curved: false };
  if (stroke.tool === 'rectangle' || stroke.tool === 'ellipse') {
    return { rings: [shapeEdge(stroke, radius), shapeEdge(stroke, -radius).reverse()], curved: false };
  }
  if (stroke.tool === 'line' || points.length <= 2) {
    return { rings: [capsule(points[0]!, points.at(-1)!, radius)], curved: false };
  }
  return { rings: freehand(stroke, points), curved: true };
}

/** The stroke without its width; for a fill, its edges. */
export function centreLines(stroke: Stroke): Point[][] {
  if (stroke.tool === 'rectangle' || stroke.tool === 'ellipse') return [shapeEdge(stroke, 0)];
  return [stroke.points, ...(stroke.holes ?? [])].map(toPoints);
}

/** Chaikin's corner cutting, which closes in on the spline that `strokePath` draws. */
function cutCorners(ring: Point[]): Point[] {
  const cut: Point[] = [];
  ring.forEach((point, at) => {
    const next = ring[(at + 1) % ring.length]!;
    cut.push(between(point, next, 0.25), between(point, next, 0.75));
  });
  return cut;
}

export function strokePolygons(stroke: Stroke): Point[][] {
  const { rings, curved } = outlineOf(stroke);
  return curved ? rings.map((ring) => cutCorners(cutCorners(ring))) : rings;
}

const pair = ({ x, y }: Point): string => `${tenths(x)} ${tenths(y)}`;

function splinePath(ring: Point[]): string {
  const after = (at: number): string => pair(between(ring[at]!, ring[(at + 1) % ring.length]!));
  return `M${after(ring.length - 1)}${ring.map((point, at) => `Q${pair(point)} ${after(at)}`).join('')}Z`;
}

/** SVG path data, to be filled and not stroked. */
export function strokePath(stroke: Stroke): string {
  const { rings, curved } = outlineOf(stroke);
  return rings
    .filter((ring) => ring.length > 0)
    .map((ring) => (curved ? splinePath(ring) : `M${ring.map(pair).join('L')}Z`))
    .join('');
}

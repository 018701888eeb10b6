/** SVG path data for the shapes that the themes draw with. */

type Point = [x: number, y: number];

const round = (value: number): number => Math.round(value * 100) / 100;

export function repeat(count: number, shape: (index: number) => string): string {
  return Array.from({ length: Math.max(0, Math.floor(count)) }, (_, index) => shape(index)).join('');
}

export function ellipse(x: number, y: number, rx: number, ry: number): string {
  return `M${round(x - rx)} ${round(y)}a${rx} ${ry} 0 1 0 ${rx * 2} 0a${rx} ${ry} 0 1 0 ${-rx * 2} 0z`;
}

export function circle(x: number, y: number, radius: number): string {
  return ellipse(x, y, round(radius), round(radius));
}

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string =>
    radius ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '';
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** Degrees run clockwise from twelve o'clock. */
function polar([x, y]: Point, radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${round(x + radius * Math.sin(angle))} ${round(y - radius * Math.cos(angle))}`;
}

export function spoke(centre: Point, inner: number, outer: number, degrees: number): string {
  return `M${polar(centre, inner, degrees)}L${polar(centre, outer, degrees)}`;
}

export function arc(centre: Point, radius: number, from: number, to: number): string {
  return `M${polar(centre, radius, from)}A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${polar(centre, radius, to)}`;
}

export function star(centre: Point, inner: number, outer: number, points: number): string {
  const corner = (index: number): string => polar(centre, index % 2 ? inner : outer, (index * 180) / points);
  return `${repeat(points * 2, (index) => `${index ? 'L' : 'M'}${corner(index)}`)}z`;
}

export function sparkle(x: number, y: number, size: number): string {
  return `M${x} ${y - size}q0 ${size} ${size} ${size}q${-size} 0 ${-size} ${size}q0 ${-size} ${-size} ${-size}q${size} 0 ${size} ${-size}z`;
}

/** Grows from its stalk at `base`. */
export function leaf(base: Point, length: number, degrees: number, plumpness = 26): string {
  const side = (turn: number): string => polar(base, length * 0.58, degrees + turn);
  return `M${polar(base, 0, 0)}Q${side(-plumpness)} ${polar(base, length, degrees)}Q${side(plumpness)} ${polar(base, 0, 0)}z`;
}

/** Lines of writing, one under another. */
export function rules(x: number, y: number, gap: number, lengths: number[]): string {
  return lengths.map((length, index) => `M${x} ${y + index * gap}h${length}`).join('');
}

export function wave(x: number, y: number, width: number, step: number, height: number): string {
  return `M${x} ${y}q${step / 2} ${-height * 2} ${step} 0${repeat(width / step - 1, () => `t${step} 0`)}`;
}

export function zigzag(x: number, y: number, width: number, step: number, height: number): string {
  return `M${x} ${y}${repeat(width / step, (index) => `l${step} ${index % 2 ? height : -height}`)}`;
}

export function keyhole(x: number, y: number, size: number): string {
  const radius = size * 0.3;
  const neck = round(radius * 0.5);
  const foot = round(radius * 0.85);
  return `M${x - neck} ${y}a${radius} ${radius} 0 1 1 ${neck * 2} 0L${x + foot} ${y + size / 2}H${x - foot}z`;
}

/** A padlock's bow, standing on the line `y`. */
export function shackle(x: number, y: number, radius: number, rise: number): string {
  return `M${x - radius} ${y}v${-rise}a${radius} ${radius} 0 0 1 ${radius * 2} 0v${rise}`;
}

/** The frame of every empty-state and lock drawing. */
export const PLATE = { width: 240, height: 180 };

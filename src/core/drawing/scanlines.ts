import type { Point } from './points';

/**
 * Cuts polygons along `rows` horizontal lines, `1 / rowsPerUnit` apart and half a row down, and reports each
 * stretch inside them under the non-zero rule, from the top row to the bottom one.
 */
export function scanPolygons(
  rings: Point[][],
  rows: number,
  rowsPerUnit: number,
  onSpan: (row: number, from: number, to: number) => void,
): void {
  const crossings: { x: number; turn: number }[][] = [];
  for (const ring of rings) {
    ring.forEach((a, at) => {
      const b = ring[(at + 1) % ring.length]!;
      const first = Math.max(0, Math.ceil(Math.min(a.y, b.y) * rowsPerUnit - 0.5));
      const end = Math.min(rows, Math.ceil(Math.max(a.y, b.y) * rowsPerUnit - 0.5));
      for (let row = first; row < end; row++) {
        const x = a.x + (((row + 0.5) / rowsPerUnit - a.y) * (b.x - a.x)) / (b.y - a.y);
        (crossings[row] ??= []).push({ x, turn: b.y > a.y ? 1 : -1 });
      }
    });
  }
  crossings.forEach((line, row) => {
    let winding = 0;
    let from = 0;
    for (const { x, turn } of line.sort((a, b) => a.x - b.x)) {
      if (winding === 0) from = x;
      winding += turn;
      if (winding === 0) onSpan(row, from, x);
    }
  });
}

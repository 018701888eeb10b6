/** With each card's own 6, the 18 at a list's sides. */
export const GUTTER = 12;

const NARROWEST = { list: 310, grid: 165 };

export function columnsFor(width: number, layout: 'list' | 'grid'): number {
  return Math.max(layout === 'grid' ? 2 : 1, Math.floor((width - 2 * GUTTER) / NARROWEST[layout]));
}

/** One column's width in a wrapping row; rounded down, or the last would fall to the next line. */
export function share(columns: number): `${number}%` {
  return `${Math.floor(10000 / columns) / 100}%`;
}

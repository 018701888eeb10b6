import type { ReactNode } from 'react';

export interface Size {
  width: number;
  height: number;
}

/** Measured from the start edge, so the same in right-to-left layouts. */
export interface Offset {
  x: number;
  y: number;
}

/** A body that scrolls both ways, under a top strip and beside a side strip that each follow it one way. */
export interface ScrollerProps {
  label: string;
  body: Size;
  /** The side strip's width and the top strip's height. */
  corner: Size;
  top: ReactNode;
  side: ReactNode;
  children: ReactNode;
  /** Scrolled to whenever it is a new object. */
  target: Offset;
  onScroll(offset: Partial<Offset>): void;
}

/** Lines are added in batches, so that scrolling seldom renders. */
const BATCH = 3;

/** The first line to draw for a scroll offset. */
export function firstLine(offset: number, lineSize: number): number {
  return Math.max(0, Math.floor(offset / lineSize / BATCH) * BATCH - BATCH);
}

/** The lines to draw from `first`: those in view, and a batch or more on each side. */
export function linesFrom(first: number, viewSize: number, lineSize: number, total: number): number[] {
  const count = Math.min(Math.ceil(viewSize / lineSize) + 3 * BATCH, total - first);
  return Array.from({ length: Math.max(0, count) }, (_, index) => first + index);
}

/** The nearest offset at which a line is wholly in view. */
export function revealing(line: number, offset: number, viewSize: number, lineSize: number): number {
  return Math.min(line * lineSize, Math.max(offset, (line + 1) * lineSize - viewSize));
}

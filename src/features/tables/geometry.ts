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

/** Lines are drawn this many points at a time, so that scrolling seldom renders. */
const STRETCH = 150;

export function stretchAt(offset: number): number {
  return Math.floor(offset / STRETCH);
}

/** The lines to draw: those in view from anywhere in a stretch, and a stretch more on each side. */
export function linesNear(stretch: number, viewSize: number, lineSize: number, total: number): number[] {
  const first = Math.max(0, Math.floor(((stretch - 1) * STRETCH) / lineSize));
  const end = Math.min(total, Math.ceil(((stretch + 2) * STRETCH + viewSize) / lineSize));
  return Array.from({ length: end - first }, (_, index) => first + index);
}

/** Widens columns so that a whole number of them fills the view. */
export function fittedWidth(least: number, viewWidth: number, columns: number): number {
  const inView = Math.min(columns, Math.floor(viewWidth / least));
  return inView > 0 ? Math.min(2 * least, Math.floor(viewWidth / inView)) : least;
}

/** The nearest offset at which a line is wholly in view. */
export function revealing(line: number, offset: number, viewSize: number, lineSize: number): number {
  return Math.min(line * lineSize, Math.max(offset, (line + 1) * lineSize - viewSize));
}

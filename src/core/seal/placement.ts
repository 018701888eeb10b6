import { clamp, type Size } from '../drawing/points';

/** Where a signature lies on a page as a reader shows it, in shares of its width and height from the top left. */
export interface Placement {
  x: number;
  y: number;
  width: number;
}

const MIN_WIDTH = 0.05;

export const FIRST_PLACEMENT: Placement = { x: 0.55, y: 0.75, width: 0.3 };

/** The signature keeps its shape, so its height follows from its width. */
export function heightOf({ width }: Pick<Placement, 'width'>, ink: Size, page: Size): number {
  return (width * page.width * ink.height) / (ink.width * page.height);
}

/** The nearest placement that lies wholly on the page. */
export function keepOnPage(placement: Placement, ink: Size, page: Size): Placement {
  const widest = Math.min(1, 1 / heightOf({ width: 1 }, ink, page));
  const width = clamp(placement.width, MIN_WIDTH, widest);
  return {
    x: clamp(placement.x, 0, 1 - width),
    y: clamp(placement.y, 0, Math.max(0, 1 - heightOf({ width }, ink, page))),
    width,
  };
}

/** Resizes it about its middle. */
export function resized(placement: Placement, factor: number, ink: Size, page: Size): Placement {
  const { width } = keepOnPage({ ...placement, width: placement.width * factor }, ink, page);
  const growth = width - placement.width;
  return { x: placement.x - growth / 2, y: placement.y - heightOf({ width: growth }, ink, page) / 2, width };
}

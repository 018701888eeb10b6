import { attachmentsOf, glimpseOf, type Glimpse } from '../drawing/picture';
import { defineKind } from '../kinds/definition';
import { boardSchema, type BoardElement, type Frame } from './schema';

export interface BoardTile extends Frame {
  face: Glimpse | { text: string };
}

const PREVIEW_TILES = 10;
const PREVIEW_INK_BYTES = 900;
const PREVIEW_TEXT_LENGTH = 40;

/** The largest elements, still from back to front. */
function tilesOf(elements: BoardElement[]): BoardTile[] {
  const largest = [...elements].sort((a, b) => b.w * b.h - a.w * a.h).slice(0, PREVIEW_TILES);
  const inkBytes = PREVIEW_INK_BYTES / largest.filter(({ content }) => content.type === 'drawing').length;
  return elements
    .filter((element) => largest.includes(element))
    .map(({ x, y, w, h, rot, content }) => ({
      x: Math.round(x),
      y: Math.round(y),
      w: Math.ceil(w),
      h: Math.ceil(h),
      rot: Math.round(rot),
      face:
        content.type === 'text'
          ? { text: [...content.text].slice(0, PREVIEW_TEXT_LENGTH).join('') }
          : glimpseOf(content, inkBytes),
    }));
}

export const boardKind = defineKind({
  area: 'boards',
  schema: boardSchema,
  text: ({ elements }) =>
    elements.flatMap(({ content }) => (content.type === 'text' ? [content.text] : [])).join('\n'),
  preview: ({ elements }) => ({ tiles: tilesOf(elements) }),
  attachmentIds: ({ elements }) =>
    elements.flatMap(({ content }) => (content.type === 'text' ? [] : attachmentsOf(content))),
});

import type { Page } from '@playwright/test';
import { blend, parse, wcagContrast, type Color } from 'culori';
import { PNG } from 'pngjs';
import type { Theme } from '@/theme/types';

interface TextLine {
  text: string;
  color: string;
  opacity: number;
  box: { left: number; top: number; right: number; bottom: number };
}

/** Runs in the page: each line of text that is wholly in view, with nothing drawn over it. */
function visibleLines(): TextLine[] {
  const lines: TextLine[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const owner = walker.currentNode.parentElement!;
    const text = walker.currentNode.textContent!.trim();
    if (!text || owner.closest('[aria-disabled=true], [disabled], svg')) continue;
    let opacity = 1;
    for (let at: Element | null = owner; at; at = at.parentElement) opacity *= Number(getComputedStyle(at).opacity);
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    for (const { left, right, top, height } of range.getClientRects()) {
      // The band in which the letters lie.
      const box = { left: left + 1, right: right - 1, top: top + height * 0.25, bottom: top + height * 0.75 };
      const isOnTop = [box.left, (left + right) / 2, box.right].every((x) =>
        [box.top, box.bottom].every((y) => document.elementFromPoint(x, y) === owner),
      );
      // Text that is sliding under a floating bar lies in that bar's shadow first.
      const isShaded = [[box.left - 10, box.top], [box.right + 10, box.top], [box.left, box.bottom + 10], [box.right, box.bottom + 10]].some(([x, y]) => {
        const stack = document.elementsFromPoint(x!, y!);
        const above = stack.slice(0, stack.findIndex((near) => near.contains(owner)));
        return above.some((near) => getComputedStyle(near).boxShadow !== 'none');
      });
      if (isOnTop && !isShaded && opacity > 0) lines.push({ text, color: getComputedStyle(owner).color, opacity, box });
    }
  }
  return lines;
}

/** Ignores the worst fiftieth of the pixels: a stray fibre or a grid dot hides no letter. */
const SPECKS = 0.02;

function contrastOn(picture: PNG, { color, opacity, box }: TextLine) {
  const ink = parse(color)!;
  const known = new Map<number, number>();
  const ratios: number[] = [];
  for (let y = Math.ceil(box.top); y < box.bottom; y++) {
    for (let x = Math.ceil(box.left); x < box.right; x++) {
      const pixel = picture.data.readUIntBE((y * picture.width + x) * 4, 3);
      if (!known.has(pixel)) {
        const ground = `#${pixel.toString(16).padStart(6, '0')}`;
        const seen = blend([ground, { ...ink, alpha: (ink.alpha ?? 1) * opacity } as Color]);
        known.set(pixel, wcagContrast(seen, ground));
      }
      ratios.push(known.get(pixel)!);
    }
  }
  return ratios.sort((a, b) => a - b)[Math.floor(ratios.length * SPECKS)] ?? Infinity;
}

/** Measures text against the pixels really behind it, which axe cannot do over textures and gradients. */
export async function faintText(page: Page, theme: Theme, least: number) {
  const lines = await page.evaluate(visibleLines);
  const style = '* { -webkit-text-fill-color: transparent !important; text-decoration-color: transparent !important }';
  const picture = PNG.sync.read(await page.screenshot({ style, scale: 'css' }));
  // Text that moved while the picture was taken, such as a running clock, is not behind its box any more.
  const stillThere = new Set((await page.evaluate(visibleLines)).map((line) => JSON.stringify(line)));
  return lines.flatMap((line) => {
    const needed = wcagContrast(line.color, theme.colors.text) === 1 ? 7 : least;
    const ratio = contrastOn(picture, line);
    return ratio < needed && stillThere.has(JSON.stringify(line))
      ? [`"${line.text}" has contrast ${ratio.toFixed(2)}, under ${needed}`]
      : [];
  });
}

/** Runs in the page: interface text that is cut off, broken inside a word, or pushed out of the window. */
export function clippedText(): string[] {
  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const owner = node.parentElement!;
    const text = node.textContent!;
    const { left, right, width } = owner.getBoundingClientRect();
    if (!text.trim() || width === 0 || owner.closest('[aria-hidden=true]')) continue;

    let scrollsSideways = false;
    for (let at: Element | null = owner; at; at = at.parentElement) {
      scrollsSideways ||= /auto|scroll/.test(getComputedStyle(at).overflowX);
    }
    if (!scrollsSideways && (left < -1 || right > innerWidth + 1)) faults.push(`"${text}" leaves the window`);
    // The user's own titles may be of any length, and end in an ellipsis.
    if (owner.closest('.user-text:not([role=heading])')) continue;

    const { overflowY, lineHeight } = getComputedStyle(owner);
    const hidesLine = overflowY !== 'visible' && owner.scrollHeight - owner.clientHeight > parseFloat(lineHeight) / 2;
    if (owner.scrollWidth > owner.clientWidth + 1 || hidesLine) faults.push(`"${text}" is cut off`);
    for (const word of text.matchAll(/[\p{Script=Latin}\p{Script=Arabic}\p{Script=Cyrillic}]{2,}/gu)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const rows = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      if (rows.size > 1) faults.push(`"${word[0]}" is broken across lines`);
    }
  }
  return faults;
}

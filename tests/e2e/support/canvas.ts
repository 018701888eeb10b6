import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

type Spot = [x: number, y: number];

export const press = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

export const paperOf = (page: Page) => page.getByRole('img', { name: 'Canvas' });

/** Where a fraction of an element's width and height is on screen, once the element has stopped moving. */
export async function locate(element: Locator, ...spots: Spot[]) {
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  return spots.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

/** Drags through points of the screen: with a finger where the page takes touch, and otherwise with the mouse. */
export async function drag(
  page: Page,
  points: { x: number; y: number }[],
  beforeLetGo?: () => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const send = (phase: 0 | 1 | 2, point: { x: number; y: number }) =>
    touch
      ? session.send('Input.dispatchTouchEvent', {
          type: (['touchStart', 'touchMove', 'touchEnd'] as const)[phase],
          touchPoints: phase === 2 ? [] : [point],
        })
      : session.send('Input.dispatchMouseEvent', {
          type: (['mousePressed', 'mouseMoved', 'mouseReleased'] as const)[phase],
          ...{ ...point, button: 'left', buttons: phase === 2 ? 0 : 1, clickCount: 1 },
        });
  await send(0, points[0]!);
  for (const point of points.slice(1)) {
    await page.evaluate('new Promise(requestAnimationFrame)');
    await send(1, point);
  }
  await beforeLetGo?.();
  await send(2, points.at(-1)!);
  await session.detach();
}

export const draw = async (page: Page, ...spots: Spot[]) => drag(page, await locate(paperOf(page), ...spots));

/** A PNG of a sky that fades from one colour at the top to another, over a darker sea. */
export function seascape(top: number[], bottom: number[], width = 480, height = 320) {
  const png = new PNG({ width, height });
  for (let at = 0; at < width * height; at++) {
    const depth = Math.floor(at / width) / height;
    const shade = depth > 0.68 ? 0.45 : 1;
    png.data.set(
      [...top.map((from, channel) => (from + (bottom[channel]! - from) * depth) * shade), 255],
      at * 4,
    );
  }
  return PNG.sync.write(png);
}

export async function pickImage(page: Page, button: string) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (
    await chooser
  ).setFiles({ name: 'dawn.png', mimeType: 'image/png', buffer: seascape([70, 110, 190], [255, 190, 120]) });
}

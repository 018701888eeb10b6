import fs from 'node:fs';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';
import type { App } from '../e2e/harness';
import { button, importInto } from '../e2e/support/media';

export const samplePath = (file: string) => path.resolve(process.env.SAMPLES_DIR, file);
export const sampleBytes = (file: string) => fs.readFileSync(samplePath(file));

/** Imports a sample into an area, and gives its card. */
export async function importSample(app: App, area: string, file: string) {
  await app.open(`/library/${area}`);
  await importInto(app.page, samplePath(file));
  return button(app.page, path.basename(file));
}

/** What an element shows on screen; `at` gives red, green and blue at shares of its width and height. */
export async function shown(element: Locator) {
  const { width, height, data } = PNG.sync.read(await element.screenshot());
  const at = (x: number, y: number) => {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...data.subarray(offset, offset + 3)];
  };
  return { width, height, at };
}

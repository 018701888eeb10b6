import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { parseWav } from '../../support/audio';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Waits until the take itself is this long, however slowly the machine runs. */
export async function recorded(page: Page, seconds: number) {
  const clock = await page.getByRole('timer').elementHandle();
  await page.waitForFunction(
    ([timer, least]) => Number(timer.textContent.split(':')[1]) >= least,
    [clock, seconds],
    { timeout: 60_000 },
  );
}

export async function exportWav(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  return { name: download.suggestedFilename(), ...parseWav(fs.readFileSync(await download.path())) };
}

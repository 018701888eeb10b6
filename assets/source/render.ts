import { chromium, type Browser } from '@playwright/test';
import { findBrowser } from '../../desktop/browser';
import { ICONS } from './icons';
import { TEXTURES, type Artwork } from './textures';

async function render(browser: Browser, { size, body }: Artwork, scale: number, path: string): Promise<void> {
  const page = await browser.newPage({ viewport: { width: size, height: size }, deviceScaleFactor: scale });
  await page.setContent(`<svg width="${size}" height="${size}" style="position:fixed;inset:0">${body}</svg>`);
  await page.screenshot({ path, omitBackground: true });
  await page.close();
}

/** Phones cannot draw SVG filters or tile SVG cheaply, so the textures ship as PNGs. */
async function renderAll(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  for (const [name, icon] of Object.entries(ICONS)) await render(browser, icon, 1, `assets/${name}.png`);
  for (const [name, texture] of Object.entries(TEXTURES)) {
    for (const scale of [1, 2, 3]) {
      await render(browser, texture, scale, `assets/textures/${name}${scale > 1 ? `@${scale}x` : ''}.png`);
    }
  }
  await browser.close();
}

void renderAll();

import fs from 'node:fs';
import type { Browser } from '@playwright/test';

interface SheetLayout {
  columns: number;
  /** Of one picture. */
  width: number;
  grey?: boolean;
}

/** Lays pictures side by side in one file. */
export async function contactSheet(browser: Browser, pictures: string[], file: string, layout: SheetLayout) {
  const page = await browser.newPage({ viewport: { width: 200, height: 200 } });
  const columns = Math.min(layout.columns, pictures.length);
  await page.setContent(`
    <body style="margin:0;width:max-content;padding:12px;gap:12px;background:#85858a;display:grid;
      grid-template-columns:repeat(${columns},${layout.width}px);filter:grayscale(${layout.grey ? 1 : 0})">
      ${pictures.map((picture) => `<img style="width:100%;border-radius:14px" src="data:image/png;base64,${fs.readFileSync(picture, 'base64')}">`).join('')}
    </body>`);
  await page.locator('body').screenshot({ path: file });
  await page.close();
}

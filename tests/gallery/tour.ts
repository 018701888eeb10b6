import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { App, AppOptions } from '../e2e/support/app';

/**
 * A walk through one topic on a fresh app. It seeds through `app.workspace`, drives `app.page` in English, and
 * calls `show` at each screen, sheet, menu and dialog. `show` goes through the themes and languages in place,
 * and leaves the page as it found it. A tour must work at phone, tablet and desktop sizes.
 */
export interface Tour {
  options?: AppOptions;
  play(app: App, show: (scene: string) => Promise<void>): Promise<void>;
}

const SCENES = path.resolve(__dirname, '../scenes');

/** Each file of tests/scenes exports one `tour`. */
export function allTours(): [topic: string, tour: Tour][] {
  return fs
    .readdirSync(SCENES)
    .filter((file) => file.endsWith('.ts'))
    .map((file) => [path.basename(file, '.ts'), createRequire(__filename)(path.join(SCENES, file)).tour]);
}

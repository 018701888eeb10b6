import fs from 'node:fs';
import path from 'node:path';
import type { App } from '../e2e/harness';
import { card } from '../e2e/support/library';
import { importInto } from '../e2e/support/media';

export const samplePath = (file: string) => path.resolve(process.env.SAMPLES_DIR, file);
export const sampleBytes = (file: string) => fs.readFileSync(samplePath(file));

/** Imports a sample into an area, and gives its card. */
export async function importSample(app: App, area: string, file: string) {
  await app.open(`/library/${area}`);
  await importInto(app.page, samplePath(file));
  return card(app.page, path.basename(file));
}

// Checks the app against a folder of real PDFs, pictures, videos and protocol vectors.
import fs from 'node:fs';
import path from 'node:path';
import { install } from './lib/install.mjs';
import { npm } from './lib/run.mjs';

const [folder] = process.argv.slice(2);
const samples = folder && path.resolve(process.env.INIT_CWD ?? '.', folder);
if (!samples || !fs.existsSync(samples)) {
  console.error('Usage: npm run test:samples -- FOLDER (which must exist)');
  process.exit(1);
}

process.env.SAMPLES_DIR = samples;
install();
npm('run', 'test:core', '--', 'tests/samples', '--passWithNoTests');
npm('run', 'test:e2e', '--', '--project=samples');

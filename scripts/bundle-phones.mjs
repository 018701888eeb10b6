// Compiles both phone apps to Hermes bytecode, which catches imports and syntax that only a browser accepts.
import fs from 'node:fs';
import { generate } from './lib/build.mjs';
import { EXPO_CLI, fromRoot, node } from './lib/run.mjs';

const OUTPUT = 'dist/phones';

await generate();
node(EXPO_CLI, 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT);
const { fileMetadata } = JSON.parse(fs.readFileSync(fromRoot(OUTPUT, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  if (!fileMetadata[platform].bundle.endsWith('.hbc'))
    throw new Error(`The ${platform} bundle is not Hermes bytecode`);
}

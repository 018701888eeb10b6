import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fromRoot } from './run.mjs';

/**
 * @param {string} entry
 * @returns {string[]}
 */
function filesUnder(entry) {
  const stats = fs.statSync(fromRoot(entry), { throwIfNoEntry: false });
  if (!stats || /\.test\.tsx?$/.test(entry)) return [];
  if (stats.isFile()) return [entry];
  return fs.readdirSync(fromRoot(entry)).flatMap((name) => filesUnder(path.join(entry, name)));
}

/**
 * Runs `make` unless `output` was made from inputs with the very same contents.
 * @param {string} output
 * @param {string[]} inputs
 * @param {() => unknown} make
 */
export async function whenStale(output, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder).sort())
    hash.update(file).update(fs.readFileSync(fromRoot(file)));
  const digest = hash.digest('hex');
  const stamp = fromRoot(`${output}.stamp`);
  if (fs.existsSync(fromRoot(output)) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest)
    return;
  fs.rmSync(stamp, { force: true });
  await make();
  fs.writeFileSync(stamp, digest);
}

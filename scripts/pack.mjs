// The packed app is built already, so its manifest names only what cannot be bundled, and no script.
// npm packs package.json as it lies on disk: `prepack` swaps it, and `postpack` puts it back.
import fs from 'node:fs';
import { buildDesktop, NATIVE_PACKAGES } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { fromRoot } from './lib/run.mjs';

const MANIFEST = fromRoot('package.json');
const ORIGINAL = fromRoot('build/package.original.json');

if (process.env.npm_lifecycle_event === 'postpack') {
  fs.renameSync(ORIGINAL, MANIFEST);
} else {
  install();
  await buildDesktop();
  fs.copyFileSync(MANIFEST, ORIGINAL);
  const { name, version, description, bin, files, engines, dependencies } = JSON.parse(
    fs.readFileSync(MANIFEST, 'utf8'),
  );
  const native = Object.fromEntries(
    NATIVE_PACKAGES.map((dependency) => [dependency, dependencies[dependency]]),
  );
  fs.writeFileSync(
    MANIFEST,
    JSON.stringify({ name, version, description, bin, files, engines, dependencies: native }, null, 2),
  );
}

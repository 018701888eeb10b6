import fs from 'node:fs';
import { EXPO_CLI, fromRoot, node, root } from './run.mjs';
import { whenStale } from './stale.mjs';

/** Compiled for each machine, so they cannot be bundled. They are all that the packed app depends on. */
export const NATIVE_PACKAGES = ['better-sqlite3', '@napi-rs/keyring'];

const SHARED_INPUTS = ['src', 'scripts', 'patches', 'package.json', 'package-lock.json', 'tsconfig.json'];
const CONFIGURATION = ['app', 'babel', 'metro', 'tailwind'].map((tool) => `${tool}.config.js`);
const PDFJS_FILES = {
  'legacy/build/pdf.worker.min.mjs': 'pdf.worker.min.mjs',
  cmaps: 'cmaps',
  iccs: 'iccs',
  standard_fonts: 'standard_fonts',
  wasm: 'wasm',
};

/** Makes what the app's source imports or fetches: the note editor's page, and pdf.js's own files. */
export async function generate() {
  node('scripts/build-editor.mjs');
  await whenStale('public/pdfjs', ['package-lock.json', 'scripts/lib/build.mjs'], () => {
    for (const [source, target] of Object.entries(PDFJS_FILES)) {
      fs.cpSync(fromRoot('node_modules/pdfjs-dist', source), fromRoot('public/pdfjs', target), {
        recursive: true,
      });
    }
  });
}

export async function buildDesktop() {
  await generate();
  await whenStale(
    'dist/web',
    [...SHARED_INPUTS, ...CONFIGURATION, 'app', 'assets', 'public', 'global.css'],
    () => node(EXPO_CLI, 'export', '--platform', 'web', '--output-dir', 'dist/web'),
  );
  await whenStale('dist/cli.mjs', [...SHARED_INPUTS, 'desktop'], async () => {
    const { build } = await import('esbuild');
    await build({
      absWorkingDir: root,
      entryPoints: ['desktop/main.ts'],
      outfile: 'dist/cli.mjs',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: NATIVE_PACKAGES,
      // Bundled CommonJS packages still `require` Node's own modules.
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
    });
  });
}

// Bundles the note editor's page, which runs in a WebView, into one HTML string for the app to import.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');
const page = join(root, 'src/features/notes/page');
const output = join(root, 'build/note-editor.js');
const inputList = join(root, 'build/note-editor.inputs.json');

function isFresh() {
  if (!existsSync(output) || !existsSync(inputList)) return false;
  const builtAt = statSync(output).mtimeMs;
  return JSON.parse(readFileSync(inputList, 'utf8')).every(
    (file) => statSync(join(root, file), { throwIfNoEntry: false })?.mtimeMs <= builtAt,
  );
}

async function build() {
  const esbuild = await import('esbuild');
  const { outputFiles, metafile } = await esbuild.build({
    absWorkingDir: root,
    entryPoints: [join(page, 'main.ts'), join(page, 'page.css')],
    outdir: 'build',
    bundle: true,
    minify: true,
    metafile: true,
    write: false,
    target: ['safari16.4', 'chrome100'],
  });
  const [code, style] = ['.js', '.css'].map((end) => outputFiles.find(({ path }) => path.endsWith(end)).text);
  // The page never closes its body, even in a string: the desktop's WebView shim would add a script there.
  const script = code.replaceAll('</body', String.raw`<\/body`);
  const scriptSource = `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
  const policy = [
    "default-src 'none'",
    `script-src ${scriptSource}`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const html =
    `<!doctype html><html><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    `<meta name="viewport" content="width=device-width, initial-scale=1">` +
    `<style>${style}</style></head><body><div id="page"></div><script>${script}</script>`;

  const sources = Object.keys(metafile.inputs).filter((file) => !file.includes('node_modules'));
  mkdirSync(join(root, 'build'), { recursive: true });
  writeFileSync(inputList, JSON.stringify([...sources, 'scripts/build-editor.mjs', 'package-lock.json']));
  writeFileSync(
    output,
    `export const editorHtml = ${JSON.stringify(html)};\n` +
      `export const editorScriptSource = ${JSON.stringify(scriptSource)};\n`,
  );
}

if (!isFresh()) await build();

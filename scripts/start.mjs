import { buildDesktop } from './lib/build.mjs';
import { install } from './lib/install.mjs';

install();
await buildDesktop();
// npm starts scripts in the project's root, but a relative --data-dir means the folder it was typed in.
process.chdir(process.env.INIT_CWD ?? '.');
await import(new URL('../dist/cli.mjs', import.meta.url).href);

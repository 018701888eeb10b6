// npm runs this after every install in a checkout, and before it packs one for an install from git.
import path from 'node:path';
import { buildDesktop } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { node, root } from './lib/run.mjs';

const installingCheckout = !path.relative(root, process.env.INIT_CWD ?? root).startsWith('..');

install();
node('node_modules/patch-package/index.js', '--error-on-fail');
if (!installingCheckout) await buildDesktop();

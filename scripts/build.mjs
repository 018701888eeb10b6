import { buildDesktop } from './lib/build.mjs';

await buildDesktop();

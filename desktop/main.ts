#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from './command';
import { builtPages } from './pages';

void runCommand(process.argv.slice(2), async () =>
  builtPages(fileURLToPath(new URL('web', import.meta.url))),
);

#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { editorScriptSource } from '../build/note-editor';
import { runCommand } from './command';
import { builtPages } from './pages';

// The note editor's iframe inherits the app's content policy, and its script is inline.
const pages = builtPages(fileURLToPath(new URL('web', import.meta.url)), [editorScriptSource]);

void runCommand(process.argv.slice(2), async () => pages);

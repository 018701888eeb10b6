import fs from 'node:fs';
import { fromRoot, npm } from './run.mjs';

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesIn = (lockFile) => JSON.parse(fs.readFileSync(fromRoot(lockFile), 'utf8')).packages;

function isInstalled() {
  if (!fs.existsSync(fromRoot('node_modules/.package-lock.json'))) return false;
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([folder, { version, optional }]) => !folder || optional || installed[folder]?.version === version,
  );
}

/** Installs the locked dependencies unless they are all there. */
export function install() {
  if (isInstalled()) return;
  // The flags undo what an outer `npm install --global` or `npm pack --dry-run` passes down.
  npm(
    'ci',
    '--include=dev',
    '--global=false',
    '--dry-run=false',
    `--prefix=${fromRoot()}`,
    '--no-audit',
    '--no-fund',
  );
}

import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** @param {string[]} segments */
export const fromRoot = (...segments) => path.join(root, ...segments);

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a program in the project's root, and ends this process if it fails. Its output goes to stderr,
 * which leaves stdout to the app's URL and to `npm pack`.
 * @param {string} program
 * @param {string[]} args
 * @param {Record<string, string | undefined>} [env]
 */
export function run(program, args, env = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: ['inherit', 2, 2],
    env: { ...process.env, ...EXPO_ENV, ...env },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string[]} args
 * @param {Record<string, string | undefined>} [env]
 */
export function npm(args, env) {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error('Run this script through npm.');
  run(process.execPath, [cli, ...args], env);
}

/** @param {string[]} args */
export function expo(args) {
  run(process.execPath, [fromRoot('node_modules/expo/bin/cli'), ...args]);
}

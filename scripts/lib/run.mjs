import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** @param {string[]} segments */
export const fromRoot = (...segments) => path.join(root, ...segments);

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a program in the project's root, and tells whether it succeeded.
 * @param {string} program
 * @param {string[]} args
 * @returns {boolean}
 */
function tryRun(program, args) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV },
  });
  if (error) throw error;
  return status === 0;
}

/**
 * Ends this process if the program fails.
 * @param {string} program
 * @param {string[]} args
 */
function run(program, args) {
  if (!tryRun(program, args)) process.exit(1);
}

/** @param {string[]} args */
export function node(...args) {
  run(process.execPath, args);
}

/**
 * @param {string[]} args
 * @returns {boolean}
 */
export function tryNpm(args) {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error('Run this script through npm.');
  return tryRun(process.execPath, [cli, ...args]);
}

/** @param {string[]} args */
export function npm(...args) {
  if (!tryNpm(args)) process.exit(1);
}

import path from 'node:path';
import { parseArgs } from 'node:util';
import envPaths from 'env-paths';

export interface Options {
  dataDir: string;
  port: number;
  window: boolean;
  loopback: boolean;
  keyring: boolean;
  help: boolean;
  version: boolean;
}

const DEFAULT_DATA_DIR = envPaths('creative-notes', { suffix: '' }).data;
const HIGHEST_PORT = 65_535;

export const USAGE = `Usage: creative-notes [options]

Opens Creative Notes in a window. Everything stays on this computer.

  --data-dir DIR  Where the library is kept (default: ${DEFAULT_DATA_DIR})
  --port N        The port on 127.0.0.1 for the window (default: any free one)
  --no-window     Print the URL only, and run until stopped
  --loopback      Sync only within this computer, with discovery off
  --no-keyring    Keep keys in the data folder, not in the system's keyring
  -v, --version   Print the version
  -h, --help      Print this text`;

export function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      'data-dir': { type: 'string', default: DEFAULT_DATA_DIR },
      port: { type: 'string', default: '0' },
      'no-window': { type: 'boolean', default: false },
      loopback: { type: 'boolean', default: false },
      'no-keyring': { type: 'boolean', default: false },
      version: { type: 'boolean', short: 'v', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > HIGHEST_PORT) {
    throw new Error(`--port takes a number from 0 to ${HIGHEST_PORT}, not "${values.port}"`);
  }
  if (!values['data-dir']) throw new Error('--data-dir takes a folder');
  return {
    dataDir: path.resolve(values['data-dir']),
    port: Number(values.port),
    window: !values['no-window'],
    loopback: values.loopback,
    keyring: !values['no-keyring'],
    help: values.help,
    version: values.version,
  };
}

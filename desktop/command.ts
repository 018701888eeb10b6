import { AppError } from '@/core/errors';
import { openCore } from '@/core/workspace/open';
import coreStrings from '@/i18n/en/core.json';
import { createNodePorts } from '@/platform/node';
import { version } from '../package.json';
import { claimDataFolder } from './instance';
import { type Options, parseOptions, USAGE } from './options';
import type { Pages } from './pages';
import { NEW_WINDOW_PATH, startServer } from './server';
import { openWindow } from './window';

/** Long enough for a reloading window to come back. */
const LINGER_MS = 10_000;

function explain(error: unknown): string {
  const messages: Record<string, string> = coreStrings.errors;
  if (error instanceof AppError) return messages[error.code.replace('core.', '')] ?? error.code;
  return error instanceof Error ? error.message : String(error);
}

function fail(error: unknown): never {
  console.error(`creative-notes: ${explain(error)}`);
  process.exit(1);
}

async function joinRun(url: string, { window }: Options): Promise<void> {
  console.log(`Creative Notes is already running at ${url}`);
  if (window) await fetch(new URL(NEW_WINDOW_PATH + new URL(url).search, url), { method: 'POST' });
}

async function run(options: Options, getPages: () => Promise<Pages>): Promise<void> {
  const { dataDir, loopback, keyring, port } = options;
  const claim = await claimDataFolder(dataDir);
  if ('runningAt' in claim) return joinRun(claim.runningAt, options);

  let lingering: NodeJS.Timeout | undefined;
  const server = await startServer({
    port,
    pages: await getPages(),
    openCore: (mediaHost) => openCore(createNodePorts({ dataDir, loopback, keyring, mediaHost })),
    openWindow(url) {
      clearTimeout(lingering);
      openWindow(url, dataDir).catch((error: unknown) =>
        console.error(`No window could be opened (${explain(error)}). Open the URL above in a browser.`),
      );
    },
    onWindowCount(count) {
      clearTimeout(lingering);
      if (count === 0 && options.window) lingering = setTimeout(stop, LINGER_MS);
    },
  });

  let stopping: Promise<void> | undefined;
  const stop = (): void => {
    claim.withdraw();
    stopping ??= server.close().then(() => process.exit(0), fail);
  };
  // Once only: a second signal ends the process without waiting for work under way.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, stop);

  claim.announce(server.url);
  console.log(`Creative Notes is running at ${server.url}`);
  if (options.window) server.openWindow();
}

export async function runCommand(args: string[], getPages: () => Promise<Pages>): Promise<void> {
  try {
    const options = parseOptions(args);
    if (options.help) console.log(USAGE);
    else if (options.version) console.log(version);
    else await run(options, getPages);
  } catch (error) {
    fail(error);
  }
}

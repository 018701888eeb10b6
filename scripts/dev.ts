// The desktop app with hot reload: the real server and core, with Metro behind it in place of the built files.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyServer } from 'httpxy';
import { runCommand } from '../desktop/command';
import type { Pages } from '../desktop/pages';
import { EXPO_CLI, EXPO_ENV } from './lib/run.mjs';

const RETRY_MS = 500;

async function freePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function metroPages(): Promise<Pages> {
  const port = await freePort();
  const target = `http://localhost:${port}`;
  const metro = spawn(process.execPath, [EXPO_CLI, 'start', '--localhost', '--port', String(port)], {
    env: { ...process.env, ...EXPO_ENV },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('exit', (code) => process.exit(code));
  process.on('exit', () => metro.kill());
  while (!(await fetch(`${target}/status`).catch(() => null))) await sleep(RETRY_MS);

  const proxy = createProxyServer({ target });
  return {
    // Hot reload evaluates each changed module.
    scriptSources: ["'unsafe-inline'", "'unsafe-eval'"],
    serveFile: (request, response, otherwise) => void proxy.web(request, response).catch(otherwise),
    readDocument: async () => (await fetch(target, { headers: { 'expo-platform': 'web' } })).text(),
    upgrade: (request, socket, head) =>
      void proxy.ws(request, socket as net.Socket, {}, head).catch(() => socket.destroy()),
  };
}

// Work in progress stays away from the real library and keyring. Later options win.
void runCommand(['--data-dir', 'build/dev-data', '--no-keyring', ...process.argv.slice(2)], metroPages);

import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import type { MediaHost } from '@/core/ports';
import type { Core } from '@/core/workspace/types';
import { LOOPBACK_HOST } from '@/platform/node/network';
import { RPC_PATH } from '@/platform/shared/rpc';
import { launchHead } from '@/theme/launch';
import { createAccess } from './access';
import { createMediaHost, MEDIA_PATH } from './mediaHost';
import type { Pages } from './pages';
import { disconnect, serveWindow } from './sockets';

/** A second start posts here to get a window on the first. */
export const NEW_WINDOW_PATH = '/window';

/** Any other path is a route. During development Metro names an asset in the query. */
const FILE_PATH = /\.|^\/assets\//;

function securityHeaders({ scriptSources }: Pages): Map<string, string> {
  const policy = [
    "default-src 'self' blob: data:",
    `script-src 'self' 'wasm-unsafe-eval' ${scriptSources.join(' ')}`,
    "style-src 'self' 'unsafe-inline'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'self'",
  ];
  return new Map([
    ['Cache-Control', 'no-store'],
    ['Content-Security-Policy', policy.join('; ')],
    ['Cross-Origin-Resource-Policy', 'same-origin'],
    ['Referrer-Policy', 'no-referrer'],
    ['X-Content-Type-Options', 'nosniff'],
  ]);
}

export interface ServerOptions {
  port: number;
  pages: Pages;
  openCore(mediaHost: MediaHost): Promise<Core>;
  openWindow(url: string): void;
  /** The count is of windows connected, or with work still under way. */
  onWindowCount(count: number): void;
}

export interface Server {
  url: string;
  openWindow(): void;
  close(): Promise<void>;
}

/** Paints the stored theme's ground before any script runs, so that a launch never flashes. */
async function withStoredTheme(html: string, core: Core): Promise<string> {
  const connection = core.connect();
  const { theme } = await connection.workspace.settings.get().finally(() => void disconnect(connection));
  return html.replace('<!--launch-->', launchHead(theme));
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { pages } = options;
  const server = http.createServer().listen(options.port, LOOPBACK_HOST);
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  const access = createAccess(origin);
  const mediaHost = createMediaHost(origin);
  const core = await options.openCore(mediaHost);
  const sockets = new WebSocketServer({ noServer: true });
  let windowCount = 0;
  const openWindow = (): void => options.openWindow(access.oneTimeUrl());

  async function respond(request: http.IncomingMessage, response: http.ServerResponse): Promise<void> {
    response.setHeaders(securityHeaders(pages));
    const pass = access.check(request);
    if (pass === 'refused') return void response.writeHead(403).end();
    const { pathname } = new URL(request.url ?? '/', origin);
    if (request.method === 'POST' && pathname === NEW_WINDOW_PATH) {
      openWindow();
      return void response.writeHead(204).end();
    }
    if (pass === 'token')
      return void response.writeHead(303, { Location: '/', 'Set-Cookie': access.cookie }).end();
    if (pathname.startsWith(MEDIA_PATH)) return mediaHost.serve(request, response);
    if (FILE_PATH.test(pathname))
      return pages.serveFile(request, response, () => response.writeHead(404).end());
    const html = await withStoredTheme(await pages.readDocument(), core);
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(html);
  }

  // A cut connection is how a reader learns that a body it has begun is not whole.
  server.on('request', (request, response) => respond(request, response).catch(() => response.destroy()));

  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    if (access.check(request) !== 'cookie') return void socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    if (request.url !== RPC_PATH)
      return pages.upgrade ? pages.upgrade(request, socket, head) : socket.destroy();
    sockets.handleUpgrade(request, socket, head, (webSocket) => {
      options.onWindowCount(++windowCount);
      void serveWindow(webSocket, core).finally(() => options.onWindowCount(--windowCount));
    });
  });

  return {
    url: access.url,
    openWindow,
    async close() {
      server.close();
      server.closeAllConnections();
      sockets.clients.forEach((socket) => socket.terminate());
      await core.close();
    },
  };
}

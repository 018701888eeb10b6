import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import WebSocket from 'ws';
import type { Media, MediaHost } from '@/core/ports';
import { openCore } from '@/core/workspace/open';
import { createNodePorts } from '@/platform/node';
import { connectWindow, sessionCookie } from '../tests/e2e/support/desktop';
import { builtPages } from './pages';
import { type Server, startServer } from './server';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'creative-notes-'));
const openWindow = vi.fn();
let server: Server;
let host: MediaHost;
let origin: string;
let cookie: string;
let mediaPath: string;

const digits: Media = {
  name: 'Été "1".txt',
  mime: 'text/plain',
  size: 10,
  async *stream(start, end) {
    yield Buffer.from('0123456789').subarray(start, end);
  },
};

beforeAll(async () => {
  fs.mkdirSync(path.join(folder, 'web'));
  fs.writeFileSync(path.join(folder, 'web/index.html'), '<!--launch-->the app');
  fs.writeFileSync(path.join(folder, 'web/app.js'), 'the script');
  server = await startServer({
    port: 0,
    pages: builtPages(path.join(folder, 'web'), []),
    openCore: (mediaHost) =>
      openCore(createNodePorts({ dataDir: folder, loopback: true, mediaHost: (host = mediaHost) })),
    openWindow,
    onWindowCount() {},
  });
  origin = new URL(server.url).origin;
  cookie = await sessionCookie(server.url);
  mediaPath = new URL(await host.publish(digits)).pathname;
});

afterAll(async () => {
  await server.close();
  fs.rmSync(folder, { recursive: true });
});

/** `fetch` would tidy the path and overwrite Host. */
async function ask(target: string, headers: Record<string, string> = { cookie }, method = 'GET') {
  const request = http.request(origin, { path: target.replace(origin, ''), headers, method }).end();
  const [response] = (await once(request, 'response')) as [http.IncomingMessage];
  return {
    status: response.statusCode,
    headers: response.headers,
    body: (await response.toArray()).join(''),
  };
}

describe('a request gets nothing', () => {
  const strangers: [string, () => Record<string, string>][] = [
    ['without the token', () => ({})],
    ['with a wrong token', () => ({ cookie: cookie.replace(/.{8}$/, 'AAAAAAAA') })],
    ['with a token of another length', () => ({ cookie: `${cookie}é` })],
    ['with a foreign Host', () => ({ cookie, host: `notes.example:${new URL(origin).port}` })],
    ['with a foreign Origin', () => ({ cookie, origin: 'https://notes.example' })],
    ['from another port of this computer', () => ({ cookie, origin: 'http://127.0.0.1:1' })],
    ['from a sandboxed page', () => ({ cookie, origin: 'null' })],
  ];

  it.each(strangers)('%s', async (_, headers) => {
    for (const target of ['/', '/app.js', '/?token=guess', mediaPath]) {
      expect(await ask(target, headers())).toMatchObject({ status: 403, body: '' });
    }
    expect((await ask('/window', headers(), 'POST')).status).toBe(403);
    const socket = new WebSocket(`${origin}/rpc`, { headers: headers() });
    await expect(once(socket, 'open')).rejects.toThrow('403');
  });

  it('with the token but a foreign Host', async () => {
    expect((await ask(server.url, { host: 'notes.example' })).headers['set-cookie']).toBeUndefined();
  });

  it.each(['/../library.db', '/%2e%2e/library.db', '/..%2flibrary.db'])(
    'from outside the app’s files: %s',
    async (target) => {
      expect(await ask(target)).toMatchObject({ status: 404, body: '' });
    },
  );
});

describe('the token', () => {
  it('is swapped for a cookie that scripts and other sites cannot use', async () => {
    const { status, headers } = await ask(server.url, {});
    expect([status, headers.location]).toEqual([303, '/']);
    expect(headers['set-cookie']![0]).toMatch(`creative-notes-${new URL(origin).port}=`);
    expect(headers['set-cookie']![0]).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await ask('/library/notes')).body).toMatch(/^<meta name="theme-color".*the app$/);
    expect((await ask('/app.js')).body).toBe('the script');
  });

  it('works once when it is put on a browser’s command line', async () => {
    await ask('/window', { cookie }, 'POST');
    const [url] = openWindow.mock.lastCall!;
    expect([(await ask(url, {})).status, (await ask(url, {})).status]).toEqual([303, 403]);
  });
});

describe('media', () => {
  it('is never stored, sniffed or run', async () => {
    const { body, headers } = await ask(mediaPath);
    expect(body).toBe('0123456789');
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    expect(headers['content-security-policy']).toMatch(/^sandbox;/);
  });

  it.each([
    ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
    ['bytes=8-', 206, '89', 'bytes 8-9/10'],
    ['bytes=-3', 206, '789', 'bytes 7-9/10'],
    ['bytes=5-99', 206, '56789', 'bytes 5-9/10'],
    ['bytes=10-', 416, '', 'bytes */10'],
    ['nonsense', 200, '0123456789', undefined],
  ])('answers the range %s', async (range, ...expected) => {
    const { status, body, headers } = await ask(mediaPath, { cookie, range });
    expect([status, body, headers['content-range']]).toEqual(expected);
  });

  it('is gone once withdrawn, though a download under way finishes', async () => {
    async function* stream() {
      for (let piece = 0; piece < 500; piece++) yield new Uint8Array(65_536);
    }
    const url = await host.publish({ ...digits, size: null, stream });
    const response = await fetch(url, { headers: { cookie } });
    await host.withdraw(url);
    expect((await ask(url)).status).toBe(404);
    expect((await response.arrayBuffer()).byteLength).toBe(500 * 65_536);
  });

  it('cuts the connection when its source fails, so that no export is silently short', async () => {
    async function* stream() {
      yield new Uint8Array(4);
      throw new Error('Damaged');
    }
    await expect(ask(await host.publish({ ...digits, size: null, stream }))).rejects.toThrow();
  });
});

describe('a window’s socket', () => {
  it('carries calls, bytes, left-out arguments and events', async () => {
    const events: unknown[] = [];
    const { workspace } = await connectWindow(server.url, (event) => events.push(event));
    const id = await workspace.media.begin({ extension: 'bin', size: undefined });
    await workspace.media.append(id, new Uint8Array([1, 2, 3, 4]));
    await workspace.media.finish(id);
    const bytes = await workspace.media.read(await workspace.items.newId(), id, undefined, 2);
    expect([bytes, bytes.byteOffset]).toEqual([new Uint8Array([1, 2]), 0]);
    await workspace.settings.update({ theme: 'dark' });
    await vi.waitFor(() => expect(events).toContainEqual({ type: 'settings' }));
  });

  it('reaches only the workspace’s own methods, and names each failure', async () => {
    const { workspace } = await connectWindow(server.url);
    await expect((workspace as any).constructor.keys({})).rejects.toMatchObject({
      code: 'core.unexpected',
      details: { cause: 'The workspace has no constructor.keys' },
    });
  });

  it('is closed by a message that makes no sense, and the app goes on', async () => {
    const { workspace, socket } = await connectWindow(server.url);
    await workspace.settings.get();
    socket.send(Buffer.from([0xc1]));
    await once(socket, 'close');
    await expect(workspace.settings.get()).rejects.toMatchObject({ code: 'core.disconnected' });
    await (await connectWindow(server.url)).workspace.settings.get();
  });

  it('finishes a save that was sent as the window closed', async () => {
    const { workspace, socket } = await connectWindow(server.url);
    await workspace.settings.get();
    workspace.library.createFolder({ area: 'notes', parentId: null, name: 'Last' }).catch(() => {});
    setImmediate(() => socket.close());
    const other = (await connectWindow(server.url)).workspace;
    await expect
      .poll(() => other.library.folders('notes'), { timeout: 30_000 })
      .toMatchObject([{ title: 'Last' }]);
  });
});

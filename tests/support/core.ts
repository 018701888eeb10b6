import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import type { Media, Ports } from '@/core/ports';
import { openDevice } from '@/core/workspace/open';
import { createNodePorts } from '@/platform/node';

export const PASSWORD = 'harbour lights';

/** A real core on a temporary folder. `adapt` replaces ports, at each start. */
export async function openTestDevice(adapt: (ports: Ports) => Partial<Ports> = () => ({})) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'creative-notes-'));
  const published = new Map<string, Media>();
  let urls = 0;
  const mediaHost = {
    async publish(media: Media) {
      const url = `media:${++urls}`;
      published.set(url, media);
      return url;
    },
    withdraw: async (url: string) => void published.delete(url),
  };
  const clock = {
    offset: 0,
    now: () => Date.now() + clock.offset,
    advance: (ms: number) => void (clock.offset += ms),
  };

  async function start() {
    const real = { ...createNodePorts({ dataDir, loopback: true, mediaHost }), clock };
    // The full cost would only slow the tests.
    const scrypt: Ports['crypto']['scrypt'] = (password, salt, length) =>
      real.crypto.scrypt(password, salt, length, { N: 16, r: 8, p: 1 });
    const quick = { ...real, crypto: { ...real.crypto, scrypt } };
    const ports: Ports = { ...quick, ...adapt(quick) };
    const { core, device } = await openDevice(ports);
    const connection = core.connect();
    await device.underWay.finished();
    return { ports, core, device, connection, workspace: connection.workspace };
  }

  const self = {
    ...(await start()),
    dataDir,
    clock,
    published,
    /** Read `workspace` from the device again afterwards. */
    async restart() {
      await self.core.close();
      Object.assign(self, await start());
    },
    /** Starts again with no orderly close, as after a kill. */
    async crash() {
      await self.device.finishWork();
      self.ports.database.close();
      Object.assign(self, await start());
    },
    async fetch(url: string, start?: number, end?: number) {
      const media = published.get(url);
      if (!media) throw new Error(`${url} is not published`);
      const pieces = [];
      for await (const piece of media.stream(start, end)) pieces.push(piece);
      return Buffer.concat(pieces);
    },
    upload: (bytes: Uint8Array, extension: string, destination = {}) =>
      uploadAttachment(self.workspace.media, bytesSource(bytes), { extension, ...destination }),
  };
  onTestFinished(async () => {
    await self.core.close();
    fs.rmSync(dataDir, { recursive: true, force: true });
  });
  return self;
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

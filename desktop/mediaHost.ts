import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import contentDisposition from 'content-disposition';
import parseRange from 'range-parser';
import type { Media, MediaHost } from '@/core/ports';

export const MEDIA_PATH = '/media/';

export interface HttpMediaHost extends MediaHost {
  serve(request: IncomingMessage, response: ServerResponse): Promise<void>;
}

export function createMediaHost(origin: string): HttpMediaHost {
  const published = new Map<string, Media>();
  return {
    async publish(media) {
      const url = origin + MEDIA_PATH + randomUUID();
      published.set(url, media);
      return url;
    },
    async withdraw(url) {
      // A response under way goes on, since it may be a long export. The core checks access for each piece.
      published.delete(url);
    },
    async serve(request, response) {
      const media = published.get(origin + request.url);
      if (!media) return void response.writeHead(404).end();
      await send(media, request, response);
    },
  };
}

async function send(media: Media, request: IncomingMessage, response: ServerResponse): Promise<void> {
  response.setHeader('Content-Type', media.mime);
  response.setHeader('Content-Disposition', contentDisposition(media.name, { type: 'inline' }));
  // Imported HTML or SVG, opened as a page, gets no script and no origin.
  response.setHeader('Content-Security-Policy', "sandbox; default-src 'none'; style-src 'unsafe-inline'");

  let start: number | undefined;
  let end: number | undefined;
  if (media.size !== null) {
    const ranges = parseRange(media.size, request.headers.range ?? '');
    if (ranges === -1)
      return void response.writeHead(416, { 'Content-Range': `bytes */${media.size}` }).end();
    const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
    start = range?.start ?? 0;
    end = range ? range.end + 1 : media.size;
    response.setHeader('Accept-Ranges', 'bytes');
    response.setHeader('Content-Length', end - start);
    if (range) response.writeHead(206, { 'Content-Range': `bytes ${start}-${range.end}/${media.size}` });
  }
  if (request.method === 'HEAD') response.end();
  else await pipeline(media.stream(start, end), response);
}

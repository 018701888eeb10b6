import fs from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import type { Duplex } from 'node:stream';
import sirv from 'sirv';

/** Where the interface comes from: the built files, or Metro during development. */
export interface Pages {
  /** What the content policy must let run besides the app's own files. */
  scriptSources: string[];
  /** Serves a script, font or other file, or calls `otherwise`. */
  serveFile(request: IncomingMessage, response: ServerResponse, otherwise: () => void): void;
  /** The one document behind every route. */
  readDocument(): Promise<string>;
  /** Takes sockets other than the app's own. */
  upgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export function builtPages(folder: string, scriptSources: string[]): Pages {
  return {
    scriptSources,
    serveFile: sirv(folder, {
      extensions: [],
      etag: true,
      setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
    }),
    readDocument: () => fs.readFile(path.join(folder, 'index.html'), 'utf8'),
  };
}

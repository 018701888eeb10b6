import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { parse, serialize } from 'cookie';

/** Decides who may talk to the server: other users' programs and any web page can reach a loopback port. */
export interface Access {
  /** Lets a browser in, for as long as this run lasts. */
  url: string;
  /** Lets a browser in once. For a command line, which other users of the computer can read. */
  oneTimeUrl(): string;
  /** The `Set-Cookie` value for a request that brings a token. */
  cookie: string;
  check(request: IncomingMessage): 'token' | 'cookie' | 'refused';
}

const newToken = (): string => randomBytes(32).toString('base64url');

export function createAccess(origin: string): Access {
  const { host, port } = new URL(origin);
  const token = newToken();
  const oneTimeTokens = new Set<string>();
  // Cookies ignore ports, so two runs would otherwise overwrite each other's.
  const cookieName = `creative-notes-${port}`;
  const urlWith = (value: string): string => `${origin}/?token=${value}`;

  function isToken(candidate = ''): boolean {
    const bytes = Buffer.from(candidate);
    return bytes.length === token.length && timingSafeEqual(bytes, Buffer.from(token));
  }

  return {
    url: urlWith(token),
    oneTimeUrl() {
      const once = newToken();
      oneTimeTokens.add(once);
      return urlWith(once);
    },
    cookie: serialize(cookieName, token, { httpOnly: true, sameSite: 'strict', path: '/' }),
    check({ headers, url = '' }) {
      if (headers.host !== host || (headers.origin ?? origin) !== origin) return 'refused';
      const offered = URL.parse(url, origin)?.searchParams.get('token') ?? '';
      if (isToken(offered) || oneTimeTokens.delete(offered)) return 'token';
      return isToken(parse(headers.cookie ?? '')[cookieName]) ? 'cookie' : 'refused';
    },
  };
}

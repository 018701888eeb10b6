import { AppError } from '../errors';
import type { Address } from '../ports';
import { CODE_LENGTH } from './types';

const DIGIT = /\p{Nd}/u;

export function parseCode(text: string): string {
  const code = withAsciiDigits(text).replace(/[\s-]/g, '');
  if (code.length !== CODE_LENGTH || /\D/.test(code)) throw new AppError('sync.badCode');
  return code;
}

/** `host:port`, with an IPv6 host in brackets. */
export function parseAddress(text: string): Address {
  const match = /^(?:([\w.-]{1,253})|\[([\w:.%]{2,64})\]):(\d{1,5})$/.exec(withAsciiDigits(text).trim());
  const host = match?.[1] ?? match?.[2];
  const port = Number(match?.[3]);
  if (!host || port < 1 || port > 65_535) throw new AppError('sync.badAddress');
  return { host, port };
}

export function formatAddress({ host, port }: Address): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Unicode keeps each script's digits in a run of ten, from zero. Direction marks come along with pasting. */
function withAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => {
      const point = digit.codePointAt(0) ?? 0;
      let first = point;
      while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
      return String((point - first) % 10);
    });
}

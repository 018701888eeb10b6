import type { Format } from '@/i18n/format';

/** `0:02`, or `0:02.35` when it falls between seconds. */
export function exactTime(ms: number, format: Format): string {
  const fraction = ms % 1000;
  const decimals = fraction > 0 ? format.number(fraction / 1000, { maximumFractionDigits: 3 }).slice(1) : '';
  return format.duration(ms - fraction) + decimals;
}

/** Reads seconds, `m:ss` or `h:mm:ss`, with decimals, as milliseconds. Null when it is no time. */
export function parseTime(text: string, format: Format): number | null {
  const parts = text.split(':').map(format.parseNumber);
  if (parts.length > 3 || !parts.every((part) => part >= 0)) return null;
  return Math.round(parts.reduce((seconds, part) => seconds * 60 + part, 0) * 1000);
}

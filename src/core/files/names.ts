import { utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_TITLE_LENGTH } from '../library/types';

const EXTENSION = /(?!^)\.[a-z0-9]{1,10}$/i;
/** What some file system refuses, and the marks that reorder text to disguise an extension. */
const UNSAFE = /[\u0000-\u001f\u007f<>:"/\\|?*\u202a-\u202e\u2066-\u2069]/g;
/** File systems allow 255; a browser needs room for its own suffixes. */
const MAX_NAME_BYTES = 200;

/** Lower case, without the dot; empty when there is none. */
export function extensionOf(name: string): string {
  return (EXTENSION.exec(name)?.[0] ?? '').slice(1).toLowerCase();
}

/** Drops whole characters from before the extension until the name fits. */
function shorten(name: string, fits: (name: string) => boolean, ending = ''): string {
  const suffix = ending + (EXTENSION.exec(name)?.[0] ?? '');
  const stem = Array.from(name.replace(EXTENSION, '')).slice(0, MAX_NAME_BYTES);
  while (!fits(stem.join('') + suffix) && stem.length > 0) stem.pop();
  return stem.join('') + suffix;
}

/** A file's name as an item's title; `ending` goes before the extension. */
export function titleFor(name: string, ending?: string): string {
  return shorten(name.normalize().trim(), (title) => title.length <= MAX_TITLE_LENGTH, ending);
}

/** A name that every platform saves unchanged. */
export function safeFileName(name: string): string {
  const cleaned = name.replace(UNSAFE, '_').replace(/^[\s.~]+|[\s.~]+$/g, '');
  return shorten(cleaned || '_', (safe) => utf8ToBytes(safe).length <= MAX_NAME_BYTES);
}

/** What an item is called outside the app: renaming it never costs it its extension. */
export function exportName(title: string, extension: string): string {
  return safeFileName(extension && extensionOf(title) !== extension ? `${title}.${extension}` : title);
}

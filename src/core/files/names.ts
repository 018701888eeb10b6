import { MAX_TITLE_LENGTH } from '../library/types';

const EXTENSION = /(?!^)\.[a-z0-9]{1,16}$/i;

/** Lower case, without the dot; empty when there is none. */
export function extensionOf(name: string): string {
  return (EXTENSION.exec(name)?.[0] ?? '').slice(1).toLowerCase();
}

/** A file's name as an item's title, with `ending` before the extension. A long one loses whole characters there. */
export function titleFor(fileName: string, ending = ''): string {
  const name = fileName.normalize().trim();
  const suffix = ending + (EXTENSION.exec(name)?.[0] ?? '');
  const stem = name.replace(EXTENSION, '').slice(0, MAX_TITLE_LENGTH - suffix.length);
  return stem.replace(/[\ud800-\udbff]$/, '') + suffix;
}

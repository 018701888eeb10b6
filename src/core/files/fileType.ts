import { filetypeextension } from 'magic-bytes.js';
import mimeTypes from 'mime';
import { extensionOf } from './names';

export interface FileType {
  /** Of the true format, which the file's name may hide. */
  extension: string;
  mime: string;
}

export type Format = 'image' | 'video' | 'audio' | 'pdf' | 'text' | 'other';

/** How much of a file's start `identify` needs. */
export const HEAD_BYTES = 1024;

const UNKNOWN = 'application/octet-stream';
/** Signatures that outweigh a name: HEIC photos, for one, are often passed on as `.jpg`. */
const CERTAIN = ['pdf', 'png', 'jpg', 'gif', 'webp', 'avif', 'heic', 'heif'];
/** Containers that several formats share, trusted only when the name says nothing. */
const LIKELY = ['mov', 'mp4', 'webm', 'avi', 'wav', 'mp3', 'flac', 'ogg', 'svg'];
const TEXTUAL = /^text\/|[/+](json|xml|yaml|toml|sql)$|\/x-(sh|subrip|tex)$/;

function typeOf(extension: string): FileType {
  return { extension, mime: mimeTypes.getType(extension) ?? UNKNOWN };
}

/** The byte order mark of UTF-16, whose text is full of the zero bytes that otherwise betray binary. */
export function isUtf16(head: Uint8Array): boolean {
  return (head[0] === 0xff && head[1] === 0xfe) || (head[0] === 0xfe && head[1] === 0xff);
}

export function identify(name: string, head: Uint8Array): FileType {
  const sniffed = filetypeextension(head);
  const certain = CERTAIN.find((extension) => sniffed.includes(extension));
  if (certain) return typeOf(certain);

  const named = typeOf(extensionOf(name));
  if (named.mime !== UNKNOWN) return named;

  const likely = LIKELY.find((extension) => sniffed.includes(extension));
  if (likely) return typeOf(likely);
  return head.includes(0) && !isUtf16(head) ? named : { ...named, mime: 'text/plain' };
}

export function formatOf(mime: string): Format {
  if (mime === 'application/pdf') return 'pdf';
  const family = mime.split('/')[0];
  if (family === 'image' || family === 'video' || family === 'audio') return family;
  return TEXTUAL.test(mime) ? 'text' : 'other';
}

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
/** The formats that are told by their first bytes, each before any whose signature it shares. */
const IMAGES = ['png', 'jpg', 'gif', 'webp', 'avif', 'heic', 'heif'];
const OTHERS = ['pdf', 'mov', 'mp4', 'webm', 'wav', 'mp3', 'flac', 'ogg', 'svg'];
const TEXTUAL = /^text\/|[/+](json|xml|yaml|toml|sql)$|\/x-(sh|subrip|tex)$/;

function typeOf(extension: string): FileType {
  return { extension, mime: mimeTypes.getType(extension) ?? UNKNOWN };
}

/** The byte order mark of UTF-16, whose text is full of the zero bytes that otherwise betray binary. */
export function isUtf16(head: Uint8Array): boolean {
  return (head[0] === 0xff && head[1] === 0xfe) || (head[0] === 0xfe && head[1] === 0xff);
}

export function identify(name: string, head: Uint8Array): FileType {
  const named = typeOf(extensionOf(name));
  const signatures = filetypeextension(head);
  const sniff = (candidates: string[]): FileType | undefined =>
    candidates.filter((extension) => signatures.includes(extension)).map(typeOf)[0];

  if (formatOf(named.mime) === 'image') {
    // Photos are often misnamed: a HEIC passed on as `.jpg`, a WebP saved as `.png`.
    const sniffed = sniff(IMAGES);
    return sniffed && sniffed.mime !== named.mime ? sniffed : named;
  }
  if (named.mime !== UNKNOWN) return named;
  const binary = head.includes(0) && !isUtf16(head);
  return sniff([...IMAGES, ...OTHERS]) ?? (binary ? named : { ...named, mime: 'text/plain' });
}

export function formatOf(mime: string): Format {
  if (mime === 'application/pdf') return 'pdf';
  const family = mime.split('/')[0];
  if (family === 'image' || family === 'video' || family === 'audio') return family;
  return TEXTUAL.test(mime) ? 'text' : 'other';
}

import { strFromU8 } from 'fflate';
import { isUtf16 } from './fileType';

export const TEXT_PREVIEW_BYTES = 100_000;

/** UTF-16 when a byte order mark says so, as in Windows' "Unicode" files; otherwise UTF-8. */
function decode(bytes: Uint8Array): string {
  if (!isUtf16(bytes)) return strFromU8(bytes);
  // Hermes' TextDecoder knows UTF-8 alone.
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return Array.from({ length: (bytes.length >> 1) - 1 }, (_, at) =>
    String.fromCharCode(view.getUint16(2 * at + 2, bytes[0] === 0xff)),
  ).join('');
}

/** `garbled` when the file is in some other encoding. `cut` bytes may end inside a character. */
export function readText(bytes: Uint8Array, cut: boolean): { text: string; garbled: boolean } {
  const lines = decode(bytes).replace(/\r\n?/g, '\n');
  const text = cut ? lines.replace(/[\ufffd\ud800-\udbff]$/, '') : lines;
  return { text, garbled: /[\0\ufffd]/.test(text) };
}

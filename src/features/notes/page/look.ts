import { toByteArray } from 'base64-js';
import type { FontFile, Look } from '../protocol';

let current: Look;

/** The host sends a look before any content. */
export function look(): Look {
  return current;
}

export function applyLook(next: Look): void {
  current = next;
  const root = document.documentElement;
  root.lang = next.language;
  root.dir = next.direction;
  document.title = next.labels.note;
  for (const [name, value] of Object.entries(next.variables)) root.style.setProperty(`--${name}`, value);
}

/** Swaps faces only once the new ones can be drawn, so that the text does not flicker. */
export async function applyFonts(files: FontFile[]): Promise<void> {
  const faces = files.map(
    ({ family, base64, descriptors }) =>
      new FontFace(family, toByteArray(base64) as BufferSource, descriptors),
  );
  await Promise.all(faces.map((face) => face.load()));
  document.fonts.clear();
  for (const face of faces) document.fonts.add(face);
}

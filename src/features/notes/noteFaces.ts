import { plainText, type NoteNode } from '@/core/notes/document';
import type { TypefaceId } from '@/theme/typefaces/catalogue';
import { faceFor, type Lettering } from '@/theme/typefaces/lettering';
import { scriptOf, type Script } from '@/theme/typefaces/scripts';

/** These share letters with Latin, so one face must set them all. Rarest in the catalogue first. */
const LEFT_TO_RIGHT: Script[] = ['vietnamese', 'cyrillic', 'turkish'];
const RIGHT_TO_LEFT: Script[] = ['arabic', 'hebrew'];

// An edit replaces only the blocks that it touches, so a long note is not read again at each key.
const scriptsOfBlocks = new WeakMap<NoteNode, Script>();

function scriptOfBlock(block: NoteNode): Script {
  const script = scriptsOfBlocks.get(block) ?? scriptOf(plainText(block));
  scriptsOfBlocks.set(block, script);
  return script;
}

/** The faces for a note's paragraphs of each direction. Letters that neither has are left to the system. */
export function noteFaces(
  doc: NoteNode,
  { typeface, script }: Omit<Lettering, 'textScale'>,
): { ltr: TypefaceId; rtl: TypefaceId } {
  const scripts = new Set([script, ...(doc.content ?? []).map(scriptOfBlock)]);
  const faceAmong = (candidates: Script[]): TypefaceId | null => {
    const needed = candidates.find((candidate) => scripts.has(candidate));
    return needed ? faceFor(typeface, needed) : null;
  };
  const ltr = faceAmong(LEFT_TO_RIGHT) ?? typeface;
  return { ltr, rtl: faceAmong(RIGHT_TO_LEFT) ?? ltr };
}

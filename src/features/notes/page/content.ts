import type { Node, Schema } from '@tiptap/pm/model';
import type { BlockChange, NoteNode } from '@/core/notes/document';

function hasKnownAttributes(schema: Schema, node: NoteNode & { marks?: NoteNode[] }): boolean {
  const { type, attrs = {}, marks = [], content = [] } = node;
  const known = (schema.nodes[type] ?? schema.marks[type])?.spec.attrs ?? {};
  return (
    Object.keys(attrs).every((name) => name in known) &&
    [...marks, ...content].every((inner) => hasKnownAttributes(schema, inner))
  );
}

/**
 * Whether the editor can hold all of `doc`. Tiptap would blank a note with an unknown node or mark, and
 * ProseMirror silently drops unknown attributes.
 */
export function fitsSchema(schema: Schema, doc: NoteNode): boolean {
  try {
    schema.nodeFromJSON(doc).check();
  } catch {
    return false;
  }
  return hasKnownAttributes(schema, doc);
}

/** Untouched blocks are the same objects, so a keystroke in a long note sends one paragraph. */
export function changeBetween(before: readonly Node[], after: readonly Node[]): BlockChange {
  const shared = Math.min(before.length, after.length);
  let keptBefore = 0;
  while (keptBefore < shared && before[keptBefore] === after[keptBefore]) keptBefore++;
  let keptAfter = 0;
  while (keptBefore + keptAfter < shared && before.at(-1 - keptAfter) === after.at(-1 - keptAfter))
    keptAfter++;
  const blocks = after.slice(keptBefore, after.length - keptAfter).map((block) => block.toJSON() as NoteNode);
  return { keptBefore, keptAfter, blocks };
}

import { z } from 'zod';

/** A ProseMirror node. Types and properties that only a newer version knows are kept as they are. */
export interface NoteNode {
  type: string;
  text?: string;
  attrs?: Record<string, unknown>;
  content?: NoteNode[];
}

export const nodeSchema: z.ZodType<NoteNode> = z.looseObject({
  type: z.string(),
  text: z.string().optional(),
  attrs: z.record(z.string(), z.unknown()).optional(),
  content: z.lazy(() => z.array(nodeSchema)).optional(),
});

export const BLANK_DOC: NoteNode = { type: 'doc', content: [{ type: 'paragraph' }] };

/** The node and all inside it, in reading order. */
export function nodesOf(node: NoteNode, found: NoteNode[] = []): NoteNode[] {
  found.push(node);
  for (const child of node.content ?? []) nodesOf(child, found);
  return found;
}

/** One line to a paragraph, and none empty. */
export function plainText(doc: NoteNode): string {
  return nodesOf(doc)
    .map(({ text }) => text ?? '\n')
    .join('')
    .replace(/\n+/g, '\n')
    .trim();
}

/** An edit, as the top-level blocks that now lie between those left alone at each end. */
export interface BlockChange {
  keptBefore: number;
  keptAfter: number;
  blocks: NoteNode[];
}

export function applyChange(doc: NoteNode, { keptBefore, keptAfter, blocks }: BlockChange): NoteNode {
  const old = doc.content ?? [];
  return { ...doc, content: [...old.slice(0, keptBefore), ...blocks, ...old.slice(old.length - keptAfter)] };
}

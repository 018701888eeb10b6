import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export interface NoteNode {
  type: string;
  text?: string;
  content?: NoteNode[];
}

const nodeSchema: z.ZodType<NoteNode> = z.looseObject({
  type: z.string(),
  text: z.string().optional(),
  content: z.lazy(() => z.array(nodeSchema)).optional(),
});

function textOf(node: NoteNode): string {
  return node.text ?? `${(node.content ?? []).map(textOf).join('')}\n`;
}

export const noteKind = defineKind({
  area: 'notes',
  schema: z.object({
    doc: nodeSchema,
    attachments: z.array(
      z.object({ id: z.string(), kind: z.enum(['audio', 'image', 'handwriting', 'video']) }),
    ),
  }),
  text: ({ doc }) => textOf(doc).trim(),
  preview: ({ doc }) => ({ excerpt: textOf(doc).trim().slice(0, 200) }),
  attachmentIds: ({ attachments }) => attachments.map(({ id }) => id),
});

import { z } from 'zod';
import { drawingSchema } from '../drawing';
import { nodesOf, type NoteNode } from './document';

const EMBED_ATTRIBUTES = {
  voiceMemo: z.object({
    attachmentId: z.string(),
    durationMs: z.number().min(0),
    peaks: z.array(z.number()),
  }),
  image: z.object({
    attachmentId: z.string(),
    thumbnailId: z.string(),
    width: z.number().min(0),
    height: z.number().min(0),
  }),
  handwriting: z.object({ drawing: drawingSchema }),
};

export type EmbedType = keyof typeof EMBED_ATTRIBUTES;

export type Embed<Type extends EmbedType = EmbedType> = {
  [Each in Type]: { type: Each; attrs: z.infer<(typeof EMBED_ATTRIBUTES)[Each]> };
}[Type];

export const attachmentRefSchema = z.looseObject({
  id: z.string(),
  kind: z.enum(['audio', 'image', 'handwriting', 'video']),
});

type AttachmentRef = z.infer<typeof attachmentRefSchema>;

export function embedsOf(doc: NoteNode): Embed[] {
  return nodesOf(doc).filter((node): node is Embed => Object.hasOwn(EMBED_ATTRIBUTES, node.type));
}

export function hasValidEmbeds(doc: NoteNode): boolean {
  return embedsOf(doc).every(({ type, attrs }) => EMBED_ATTRIBUTES[type].safeParse(attrs).success);
}

function refsOf(embed: Embed): AttachmentRef[] {
  switch (embed.type) {
    case 'voiceMemo':
      return [{ id: embed.attrs.attachmentId, kind: 'audio' }];
    case 'image':
      return [embed.attrs.attachmentId, embed.attrs.thumbnailId].map((id) => ({ id, kind: 'image' }));
    case 'handwriting':
      return [];
  }
}

/** Each once. The embeds must be valid. */
export function attachmentsOf(doc: NoteNode): AttachmentRef[] {
  const refs = embedsOf(doc).flatMap(refsOf);
  return [...new Map(refs.map((ref) => [ref.id, ref])).values()];
}

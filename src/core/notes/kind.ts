import { z } from 'zod';
import { defineKind } from '../kinds/definition';
import { nodeSchema, nodesOf, plainText, type NoteNode } from './document';
import { attachmentRefSchema, embedsOf } from './embeds';

const EXCERPT_LENGTH = 200;

function previewOf(doc: NoteNode) {
  const tasks = nodesOf(doc).filter(({ type }) => type === 'taskItem');
  return {
    // The cut may fall inside an emoji.
    excerpt: plainText(doc)
      .slice(0, EXCERPT_LENGTH)
      .replace(/[\ud800-\udbff]$/, ''),
    tasks: tasks.length,
    ticked: tasks.filter(({ attrs }) => attrs?.checked === true).length,
    embeds: [...new Set(embedsOf(doc).map(({ type }) => type))],
  };
}

export const noteKind = defineKind({
  area: 'notes',
  schema: z.looseObject({ doc: nodeSchema, attachments: z.array(attachmentRefSchema) }),
  text: ({ doc }) => plainText(doc),
  preview: ({ doc }) => previewOf(doc),
  attachmentIds: ({ attachments }) => attachments.map(({ id }) => id),
});

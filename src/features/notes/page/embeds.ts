import { Node, type Editor, type NodeViewRenderer } from '@tiptap/core';
import type { Embed, EmbedType } from '@/core/notes/embeds';
import { button, element, embedBody } from './embedViews';
import { tellHost } from './host';
import { look } from './look';

interface ShownEmbed {
  embed: Embed;
  paint(): void;
}

const shown = new Map<Element, ShownEmbed>();
let positionOfOpened: (() => number | undefined) | undefined;

/** Pictures are asked for only as they come into view. */
const watcher = new IntersectionObserver((entries) => {
  for (const { target, isIntersecting } of entries) {
    const embed = shown.get(target)?.embed;
    if (!isIntersecting || !embed || embed.type === 'handwriting') continue;
    watcher.unobserve(target);
    tellHost({ type: 'shown', embed });
  }
});

/** Repaints all embeds, or those of one attachment. */
export function paintEmbeds(attachmentId?: string): void {
  for (const { embed, paint } of shown.values()) {
    if (!attachmentId || (embed.type !== 'handwriting' && embed.attrs.attachmentId === attachmentId)) paint();
  }
}

const embedView: NodeViewRenderer = ({ node, editor, getPos }) => {
  const embed = node.toJSON() as Embed;
  const body = embedBody(embed, () => {
    positionOfOpened = getPos;
    if (embed.type !== 'voiceMemo') editor.commands.blur();
    tellHost({ type: 'open', embed });
  });
  const remove = button('remove', () => {
    const from = getPos();
    if (from !== undefined) editor.commands.deleteRange({ from, to: from + node.nodeSize });
  });
  const dom = element('div', `embed ${embed.type}`, ...body.children, remove);
  const paint = (): void => {
    remove.setAttribute('aria-label', look().labels.remove);
    body.paint();
  };
  paint();
  shown.set(dom, { embed, paint });
  watcher.observe(dom);
  return {
    dom,
    stopEvent: ({ target }) => target !== dom,
    ignoreMutation: ({ type }) => type !== 'selection',
    destroy() {
      watcher.unobserve(dom);
      shown.delete(dom);
      if (embed.type === 'voiceMemo') tellHost({ type: 'removed', attachmentId: embed.attrs.attachmentId });
    },
  };
};

/*
 * An attachment belongs to its note. So the clipboard gets only a key to an embed that was cut or copied,
 * which means nothing outside this page: a paste can never name another note's files.
 */
const clipped = new Map<string, Record<string, unknown>>();

function clip(attrs: Record<string, unknown>): string {
  const key = String(Math.random());
  clipped.set(key, attrs);
  return key;
}

export function holdsForeignMedia(html: string): boolean {
  const media = new DOMParser().parseFromString(html, 'text/html').querySelectorAll('img, [data-embed]');
  return [...media].some((found) => !clipped.has(found.getAttribute('data-embed') ?? ''));
}

function embedNode<Type extends EmbedType>(name: Type, attributes: (keyof Embed<Type>['attrs'])[]): Node {
  return Node.create({
    name,
    group: 'block',
    atom: true,
    addAttributes: () =>
      Object.fromEntries(
        attributes.map((attribute) => [attribute, { rendered: false, parseHTML: () => null }]),
      ),
    parseHTML: () => [
      {
        tag: `div[data-type="${name}"]`,
        getAttrs: ({ dataset }) => clipped.get(dataset.embed ?? '') ?? false,
      },
    ],
    renderHTML: ({ node }) => ['div', { 'data-type': name, 'data-embed': clip(node.attrs) }],
    addNodeView: () => embedView,
  });
}

export const EMBED_NODES = [
  embedNode('voiceMemo', ['attachmentId', 'durationMs', 'peaks']),
  embedNode('image', ['attachmentId', 'thumbnailId', 'width', 'height']),
  embedNode('handwriting', ['drawing']),
];

/** Puts it under the block that holds the caret, or in place of an empty line, and the caret after it. */
export function insertEmbed(editor: Editor, embed: Embed): void {
  const { $to } = editor.state.selection;
  const isOnEmptyLine = $to.depth === 1 && $to.parent.content.size === 0;
  const at = isOnEmptyLine ? $to.before(1) : $to.after(1);
  editor.view.focus();
  editor
    .chain()
    .insertContentAt(at, isOnEmptyLine ? [embed] : [embed, { type: 'paragraph' }])
    .setTextSelection(at + 2)
    .scrollIntoView()
    .run();
}

export function replaceOpenedEmbed(editor: Editor, embed: Embed): void {
  const from = positionOfOpened?.();
  // It is gone when the note was replaced by a sync meanwhile. The new ink is kept all the same.
  if (from === undefined) insertEmbed(editor, embed);
  else editor.view.dispatch(editor.state.tr.setNodeMarkup(from, undefined, embed.attrs));
}

import { drawingToSvg } from '@/core/drawing/paint';
import type { Embed } from '@/core/notes/embeds';
import type { MemoStatus } from '../protocol';
import { tellHost } from './host';
import { look } from './look';

/** What the host has sent about attachments, by id. */
export const pictures = new Map<string, string>();
export const memos = new Map<string, MemoStatus>();

export interface EmbedBody {
  children: HTMLElement[];
  /** Brings it in step with the look, and with what the host has sent. */
  paint(): void;
}

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: HTMLElement[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), { className });
  created.append(...children);
  return created;
}

export function button(className: string, onPress: () => void, ...children: HTMLElement[]): HTMLElement {
  const created = element('button', className, ...children);
  created.addEventListener('click', onPress);
  // The caret stays where it is, and a phone's keyboard does not open.
  created.addEventListener('mousedown', (event) => event.preventDefault());
  return created;
}

function pictureBody(
  type: Embed['type'],
  { width, height }: { width: number; height: number },
  source: () => string | undefined,
  open: () => void,
): EmbedBody {
  const image = Object.assign(element('img', ''), { alt: '', draggable: false });
  const frame = button('picture', open, image);
  // Its place is held from the start, so the text does not jump when the picture arrives.
  frame.style.setProperty('--ratio', String(width / height || 1));
  return {
    children: [frame],
    paint() {
      frame.setAttribute('aria-label', look().labels[type]);
      const url = source();
      if (url && url !== image.src) image.src = url;
    },
  };
}

const BARS = 36;

function memoBody(embed: Embed<'voiceMemo'>, open: () => void): EmbedBody {
  const { attachmentId, peaks } = embed.attrs;
  const loudest = Math.max(...peaks) || 1;
  const bars = Array.from({ length: BARS }, (_, index) => {
    const span = peaks.slice(
      Math.floor((index * peaks.length) / BARS),
      Math.ceil(((index + 1) * peaks.length) / BARS),
    );
    const bar = element('i', '');
    bar.style.height = `${(Math.max(0, ...span) / loudest) * 100}%`;
    return bar;
  });
  const toggle = button('toggle', open);
  const time = element('span', 'time');
  const wave = element('span', 'wave', ...bars);
  wave.addEventListener('mousedown', (event) => event.preventDefault());
  wave.addEventListener('click', ({ clientX }) => {
    const { left, width } = wave.getBoundingClientRect();
    tellHost({ type: 'seek', embed, progress: (clientX - left) / width });
  });
  const group = element('div', 'memo', toggle, wave, time);
  group.setAttribute('role', 'group');
  return {
    children: [group],
    paint() {
      const { playing = false, progress = 0, time: text = '' } = memos.get(attachmentId) ?? {};
      const { labels } = look();
      group.setAttribute('aria-label', labels.voiceMemo);
      toggle.setAttribute('aria-label', playing ? labels.pause : labels.play);
      toggle.classList.toggle('playing', playing);
      time.textContent = text;
      bars.forEach((bar, index) => bar.classList.toggle('played', index < progress * BARS));
    },
  };
}

export function embedBody(embed: Embed, open: () => void): EmbedBody {
  switch (embed.type) {
    case 'voiceMemo':
      return memoBody(embed, open);
    case 'image':
      return pictureBody('image', embed.attrs, () => pictures.get(embed.attrs.attachmentId), open);
    case 'handwriting': {
      const { drawing } = embed.attrs;
      const svg = (): string =>
        `data:image/svg+xml,${encodeURIComponent(drawingToSvg(drawing, look().palette))}`;
      return pictureBody('handwriting', drawing, svg, open);
    }
  }
}

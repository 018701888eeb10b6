import { useEffect, useEffectEvent } from 'react';
import type { NoteNode } from '@/core/notes/document';
import { hasValidEmbeds } from '@/core/notes/embeds';
import type { HostMessage, PageEvent, PageMessage } from './protocol';

/** The app's end of its conversation with the editor's page. */
export class PageLink {
  private post: (message: HostMessage) => void = () => undefined;
  private session = '';
  private readonly listeners = new Set<(event: PageEvent) => void>();

  connect(post: (message: HostMessage) => void): void {
    this.post = post;
  }

  send(message: HostMessage): void {
    this.post(message);
  }

  load(doc: NoteNode): void {
    this.session = String(Math.random());
    const { session } = this;
    if (hasValidEmbeds(doc)) this.send({ type: 'load', session, doc });
    else this.receive({ session, event: { type: 'unsupported' } });
  }

  /** Drops what was said about earlier content and, on the desktop, what another note's page said. */
  receive({ session, event }: PageMessage['payload']): void {
    if (event.type !== 'ready' && session !== this.session) return;
    for (const listener of this.listeners) listener(event);
  }

  subscribe(listener: (event: PageEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export function usePageEvent<Type extends PageEvent['type']>(
  link: PageLink,
  type: Type,
  handler: (event: PageEvent & { type: Type }) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () => link.subscribe((event) => event.type === type && handle(event as PageEvent & { type: Type })),
    [link, type],
  );
}

import { useEffect, useState } from 'react';
import type { Embed } from '@/core/notes/embeds';
import { workspace } from '@/device/connection';
import { useFormat } from '@/i18n/useFormat';
import { Playback } from '../recordings/playback';
import { usePageEvent, type PageLink } from './pageLink';

/** The page draws a note's voice memos; they are played here. */
export function useMemos(link: PageLink, itemId: string): void {
  const format = useFormat();
  const [playbacks] = useState(() => new Map<string, Playback>());
  useEffect(() => () => playbacks.forEach((playback) => playback.unload()), [playbacks]);

  function show({ attrs: { attachmentId, durationMs } }: Embed<'voiceMemo'>): void {
    const { status = 'stopped', positionMs = 0 } = playbacks.get(attachmentId)?.store.getState() ?? {};
    link.send({
      type: 'memo',
      status: {
        attachmentId,
        playing: status !== 'stopped',
        progress: positionMs / durationMs,
        time: format.duration(positionMs || durationMs),
      },
    });
  }

  function playbackOf(memo: Embed<'voiceMemo'>): Playback {
    const { attachmentId } = memo.attrs;
    const known = playbacks.get(attachmentId);
    if (known) return known;
    const playback = new Playback(() => workspace.audio.memoUrl(itemId, attachmentId));
    playback.store.subscribe(() => show(memo));
    playbacks.set(attachmentId, playback);
    return playback;
  }

  usePageEvent(link, 'shown', ({ embed }) => embed.type === 'voiceMemo' && show(embed));
  usePageEvent(link, 'open', ({ embed }) => embed.type === 'voiceMemo' && playbackOf(embed).toggle());
  usePageEvent(link, 'seek', ({ embed, progress }) =>
    playbackOf(embed).seek(progress * embed.attrs.durationMs),
  );
  usePageEvent(link, 'removed', ({ attachmentId }) => playbacks.get(attachmentId)?.unload());
}

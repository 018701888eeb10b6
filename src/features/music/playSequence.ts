import { SAMPLE_RATE } from '@/core/music/drums';
import { perform, type Block } from '@/core/music/performance';
import { openSpeaker } from '@/device/speaker';

/** Enough to ride out a busy moment, and little enough for an edit to be heard at once. */
const QUEUED_AHEAD_FRAMES = 0.3 * SAMPLE_RATE;

/** Keeps the speaker fed until the sequence has rung out, or `signal` stops it. */
export async function playSequence(
  current: Parameters<typeof perform>[0],
  onStep: (step: number | null) => void,
  signal: AbortSignal,
): Promise<void> {
  const blocks = perform(current);
  /** The first is the one being heard. */
  const queued: Block[] = [];
  let wake = (): void => {};
  signal.addEventListener('abort', () => wake());
  const speaker = await openSpeaker(SAMPLE_RATE, () => {
    queued.shift();
    wake();
  });

  try {
    while (!signal.aborted) {
      while (
        queued.slice(1).reduce((frames, block) => frames + block.samples.length, 0) < QUEUED_AHEAD_FRAMES
      ) {
        const next = blocks.next();
        if (next.done) break;
        queued.push(next.value);
        speaker.enqueue(next.value.samples);
      }
      if (!queued[0]) return;
      onStep(queued[0].step);
      await new Promise<void>((resolve) => (wake = resolve));
    }
  } finally {
    onStep(null);
    await speaker.close();
  }
}

import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '@/components/ui/feedback';
import type { Sequence } from '@/core/music/sequence';
import { playSequence } from './playSequence';

export interface Transport {
  playing: boolean;
  loop: boolean;
  /** The step being heard, counted from the start of the sequence. */
  step: number | null;
  setPlaying(playing: boolean): void;
  setLoop(loop: boolean): void;
}

export function useTransport(sequence: Sequence): Transport {
  const [playing, setPlaying] = useState(false);
  const [loop, setLoop] = useState(true);
  const [step, setStep] = useState<number | null>(null);
  const current = useEffectEvent(() => ({ sequence, loop }));

  useEffect(() => {
    if (!playing) return;
    const stopped = new AbortController();
    playSequence(() => current(), setStep, stopped.signal)
      .catch(reportError)
      .finally(() => !stopped.signal.aborted && setPlaying(false));
    return () => stopped.abort();
  }, [playing]);

  return { playing, loop, step: playing ? step : null, setPlaying, setLoop };
}

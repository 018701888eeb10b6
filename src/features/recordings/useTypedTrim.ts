import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { trimProblem, type Span } from '@/core/audio/edits';
import { useFormat } from '@/i18n/useFormat';
import { exactTime, parseTime } from './times';

type Edge = keyof Span;

interface Typing {
  texts: Record<Edge, string>;
  error: { edge: Edge; message: string } | null;
}

export interface TypedTrim extends Typing {
  type(edge: Edge, text: string): void;
  /** Shows the trim itself again. */
  forget(): void;
}

/** The trim as two typed times. They are judged as a pair, so that either may be typed first. */
export function useTypedTrim(trim: Span, timelineMs: number, onTrim: (trim: Span) => void): TypedTrim {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState<(Typing & { over: Span }) | null>(null);
  // A trim that changed by other means replaces what was typed.
  if (typed && (typed.over.startMs !== trim.startMs || typed.over.endMs !== trim.endMs)) setTyped(null);
  const shown: Typing = typed ?? {
    texts: { startMs: exactTime(trim.startMs, format), endMs: exactTime(trim.endMs, format) },
    error: null,
  };

  function type(edge: Edge, text: string): void {
    const texts = { ...shown.texts, [edge]: text };
    const refuse = (at: Edge, message: string): void =>
      setTyped({ texts, error: { edge: at, message }, over: trim });
    const startMs = parseTime(texts.startMs, format);
    const endMs = parseTime(texts.endMs, format);
    if (startMs === null) return refuse('startMs', t('recordings.timeHint'));
    if (endMs === null) return refuse('endMs', t('recordings.timeHint'));
    const problem = trimProblem({ startMs, endMs }, timelineMs);
    if (problem)
      return refuse(edge, t(`recordings.trimProblems.${problem}`, { end: exactTime(timelineMs, format) }));
    setTyped({ texts, error: null, over: { startMs, endMs } });
    onTrim({ startMs, endMs });
  }

  return { ...shown, type, forget: () => setTyped(null) };
}

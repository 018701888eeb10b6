import { z } from 'zod';

export const MIN_RANGE_MS = 100;
const MAX_SPANS = 1000;

const timeSchema = z.number().int().nonnegative();
const spanSchema = z.object({ startMs: timeSchema, endMs: timeSchema }).refine((span) => lengthOf(span) > 0);

export type Span = { startMs: number; endMs: number };

/** How a take is heard. The take itself never changes. */
export const editsSchema = z
  .object({
    /** The parts of the take that are left. Laid end to end, they are the timeline. */
    kept: z.array(spanSchema).min(1).max(MAX_SPANS),
    /** The part of the timeline that is heard. */
    trim: spanSchema,
    fadeIn: z.boolean(),
    fadeOut: z.boolean(),
    normalise: z.boolean(),
  })
  .refine((edits) => trimProblem(edits.trim, totalLength(edits.kept)) === null);

export type Edits = z.infer<typeof editsSchema>;

export function lengthOf(span: Span): number {
  return span.endMs - span.startMs;
}

export function totalLength(spans: readonly Span[]): number {
  return spans.reduce((total, span) => total + lengthOf(span), 0);
}

export function unedited(takeMs: number): Edits {
  const whole = { startMs: 0, endMs: takeMs };
  return { kept: [whole], trim: whole, fadeIn: false, fadeOut: false, normalise: false };
}

export function isEdited(edits: Edits, takeMs: number): boolean {
  return lengthOf(edits.trim) !== takeMs || edits.fadeIn || edits.fadeOut || edits.normalise;
}

export function trimProblem(trim: Span, timelineMs: number): 'outside' | 'tooShort' | null {
  if (trim.startMs < 0 || trim.startMs > timelineMs || trim.endMs > timelineMs) return 'outside';
  return lengthOf(trim) < MIN_RANGE_MS ? 'tooShort' : null;
}

/** Moves one end of the trim as near to `ms` as the other end and the timeline allow. */
export function moveTrimEdge(trim: Span, edge: keyof Span, ms: number, timelineMs: number): Span {
  const [lowest, highest] =
    edge === 'startMs' ? [0, trim.endMs - MIN_RANGE_MS] : [trim.startMs + MIN_RANGE_MS, timelineMs];
  return { ...trim, [edge]: Math.min(highest, Math.max(lowest, Math.round(ms))) };
}

/** The parts of the take that lie under `range` of the timeline. */
export function spansUnder(kept: readonly Span[], range: Span): Span[] {
  const spans: Span[] = [];
  let position = 0;
  for (const span of kept) {
    const startMs = span.startMs + Math.max(0, range.startMs - position);
    const endMs = Math.min(span.endMs, span.startMs + range.endMs - position);
    if (startMs < endMs) spans.push({ startMs, endMs });
    position += lengthOf(span);
  }
  return spans;
}

function keeping(edits: Edits, kept: Span[]): Edits {
  return { ...edits, kept, trim: { startMs: 0, endMs: totalLength(kept) } };
}

/** Drops what lies outside the trim. Null when there is nothing there. */
export function keepTrim(edits: Edits): Edits | null {
  if (lengthOf(edits.trim) === totalLength(edits.kept)) return null;
  return keeping(edits, spansUnder(edits.kept, edits.trim));
}

/** Drops what lies inside the trim. Null when too little would be left. */
export function cutTrim(edits: Edits): Edits | null {
  const kept = [
    ...spansUnder(edits.kept, { startMs: 0, endMs: edits.trim.startMs }),
    ...spansUnder(edits.kept, { startMs: edits.trim.endMs, endMs: totalLength(edits.kept) }),
  ];
  return totalLength(kept) < MIN_RANGE_MS || kept.length > MAX_SPANS ? null : keeping(edits, kept);
}

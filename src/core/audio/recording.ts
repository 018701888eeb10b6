import { z } from 'zod';
import { editsSchema, MIN_RANGE_MS } from './edits';
import { MAX_PEAKS } from './peaks';
import { FULL_SCALE, msToFrames } from './wav';

export const MAX_TAKE_MS = 2 * 60 * 60 * 1000;

export const sampleRateSchema = z.number().int().min(8000).max(96_000);

export const recordingSchema = z
  .object({
    attachmentId: z.string().min(1),
    sampleRate: sampleRateSchema,
    /** Of the take, before any edit. */
    durationMs: z.number().int().min(MIN_RANGE_MS).max(MAX_TAKE_MS),
    framesPerPeak: z.number().int().positive(),
    peaks: z
      .array(
        z
          .number()
          .int()
          .min(0)
          .max(FULL_SCALE + 1),
      )
      .max(MAX_PEAKS),
    edits: editsSchema,
  })
  .refine((take) => take.edits.kept.every((span) => span.endMs <= take.durationMs))
  .refine((take) => take.peaks.length * take.framesPerPeak >= msToFrames(take.durationMs, take.sampleRate));

export type Recording = z.infer<typeof recordingSchema>;

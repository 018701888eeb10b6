import { z } from 'zod';
import { hasUniqueIds } from '../drawing/order';
import { imageSchema, inkSchema } from '../drawing/picture';

export const SHOTS = [
  'wide',
  'full',
  'medium',
  'closeUp',
  'extremeCloseUp',
  'overShoulder',
  'pointOfView',
] as const;
export const MAX_CAPTION_LENGTH = 2000;
export const MIN_SECONDS = 0.1;
export const MAX_SECONDS = 3600;

const panelSchema = z.object({
  id: z.string(),
  picture: z.discriminatedUnion('type', [imageSchema, inkSchema]).nullable(),
  caption: z.string().max(MAX_CAPTION_LENGTH),
  shot: z.enum(SHOTS),
  durationSec: z.number().min(MIN_SECONDS).max(MAX_SECONDS),
});
export type Panel = z.infer<typeof panelSchema>;

/** Panels are in running order. */
export const storyboardSchema = z.object({ panels: z.array(panelSchema).refine(hasUniqueIds) });

export const blankPanel = (id: string): Panel => ({
  id,
  picture: null,
  caption: '',
  shot: 'wide',
  durationSec: 3,
});

/** Summed in whole milliseconds, so that tenths of a second add up exactly. */
export const runningTimeMs = (panels: Panel[]): number =>
  panels.reduce((sum, panel) => sum + Math.round(panel.durationSec * 1000), 0);

import { z } from 'zod';
import { defineKind } from '../kinds/definition';

export const workoutKind = defineKind({
  area: 'workouts',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

export const weighInKind = defineKind({
  area: 'workouts',
  schema: z.object({}),
  text: () => '',
  preview: () => ({}),
  attachmentIds: () => [],
});

import { z } from 'zod';
import { defineKind } from '../kinds/definition';
import { daySchema } from './days';
import { sessionSchema, totalsOf, weightSchema, type Exercise } from './session';

const NAMES_ON_A_CARD = 6;

const namesOf = (exercises: Exercise[]): string[] => exercises.map(({ name }) => name.trim()).filter(Boolean);

export const workoutKind = defineKind({
  area: 'workouts',
  schema: sessionSchema,
  text: ({ exercises }) => namesOf(exercises).join('\n'),
  preview: ({ date, exercises }) => ({
    date,
    names: namesOf(exercises).slice(0, NAMES_ON_A_CARD),
    totals: totalsOf(exercises),
  }),
  attachmentIds: () => [],
});

export const weighInKind = defineKind({
  area: 'workouts',
  schema: z.object({ date: daySchema, weightKg: weightSchema.positive() }),
  // They have a tab of their own, and one a day would crowd out Home's recent items.
  unlisted: 'counted',
  text: () => '',
  preview: (weighIn) => weighIn,
  attachmentIds: () => [],
});

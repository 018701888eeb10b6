import { z } from 'zod';
import { daySchema } from './days';
import { MAX_WEIGHT_KG } from './units';

export const MAX_REPS = 999;
export const MAX_EXERCISE_NAME_LENGTH = 80;

export const weightSchema = z.number().min(0).max(MAX_WEIGHT_KG);

const setSchema = z.object({ reps: z.int().min(1).max(MAX_REPS), weightKg: weightSchema });
const exerciseSchema = z.object({ name: z.string().max(MAX_EXERCISE_NAME_LENGTH), sets: z.array(setSchema) });
export const sessionSchema = z.object({ date: daySchema, exercises: z.array(exerciseSchema) });

export type ExerciseSet = z.infer<typeof setSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;

export interface Totals {
  sets: number;
  reps: number;
  volumeKg: number;
}

export function totalsOf(exercises: Exercise[]): Totals {
  const sets = exercises.flatMap((exercise) => exercise.sets);
  return {
    sets: sets.length,
    reps: sets.reduce((sum, set) => sum + set.reps, 0),
    volumeKg: sets.reduce((sum, set) => sum + set.reps * set.weightKg, 0),
  };
}

/** A new set repeats the last, as most do. */
export function withNextSet(exercise: Exercise): Exercise {
  return { ...exercise, sets: [...exercise.sets, exercise.sets.at(-1) ?? { reps: 10, weightKg: 0 }] };
}

export function newExercise(): Exercise {
  return withNextSet({ name: '', sets: [] });
}

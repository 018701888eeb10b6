export const AREAS = [
  'notes',
  'recordings',
  'music',
  'sketches',
  'images',
  'videos',
  'boards',
  'storyboards',
  'tables',
  'workouts',
  'files',
] as const;

export type Area = (typeof AREAS)[number];

import { router } from 'expo-router';
import type { Area } from '@/core/kinds/areas';

/** The areas in a phone's bottom bar, which are also those of Home's create button. */
export const MAIN_AREAS: readonly Area[] = ['notes', 'recordings', 'images'];

export const libraryPath = (area: Area): string => `/library/${area}`;

export function goHome(): void {
  router.dismissTo('/');
}

/** Home is the only screen kept beneath a place, so that Back never retraces a tour of the areas. */
export function switchPlace(from: string, to: string): void {
  if (from === to) router.setParams({ folder: undefined });
  else if (to === '/') goHome();
  else if (from === '/') router.push(to);
  else router.replace(to);
}

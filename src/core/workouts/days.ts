import { z } from 'zod';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, so it is the same day on every device. */
export const daySchema = z.iso.date();

/** The day that `moment` falls on, here. */
export function dayOf(moment: Date): string {
  const pad = (number: number, length: number): string => String(number).padStart(length, '0');
  return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1, 2)}-${pad(moment.getDate(), 2)}`;
}

/** Noon on that day, here: a time that no change of the clocks skips. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

import { toAppError } from '@/core/errors';
import { i18n } from '@/i18n';
import type { Action } from '../types';
import { useFeedback, type Question } from './store';

/** A passing message; it replaces the one before. */
export function toast(message: string, action?: Action): void {
  useFeedback.setState({ toast: { message, action } });
}

export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
}

/** Takes down what may name the user's content, as the app locks. */
export function clearFeedback(): void {
  useFeedback.getState().question?.answer(false);
  useFeedback.setState({ toast: null });
}

export function errorMessage(error: unknown): string {
  const { code, details } = toAppError(error);
  // Codes are made at run time, so the catalogue's types cannot vouch for them.
  const translate = i18n.t as (keys: string[], values: object) => string;
  return translate([code.replace('.', '.errors.'), 'core.errors.unexpected'], { cause: code, ...details });
}

/** Shows a failure. What the user cancelled is none. */
export function reportError(error: unknown): void {
  if (toAppError(error).code !== 'core.cancelled') toast(errorMessage(error));
}

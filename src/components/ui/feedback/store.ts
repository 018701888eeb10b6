import { create } from 'zustand';
import type { Action } from '../types';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
}

interface FeedbackState {
  toast: { message: string; action?: Action } | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
}

export const useFeedback = create<FeedbackState>(() => ({ toast: null, question: null }));

import { scheduler } from '@/platform/phone/scheduler';

/** For long work in the interface: awaited between its steps, it lets touches and frames through. */
export const { breathe } = scheduler;

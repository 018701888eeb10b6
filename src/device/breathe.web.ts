import { createScheduler } from '@/platform/shared/scheduler';

export const { breathe } = createScheduler((resume) => setTimeout(resume));

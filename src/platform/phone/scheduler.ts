import { createScheduler } from '../shared/scheduler';

// `setImmediate` is a microtask here and would let no touch through, and Android runs no timer in the background.
export const scheduler = createScheduler((resume) => requestIdleCallback(() => resume()));

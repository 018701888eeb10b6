import type * as Phone from './syncLifecycle';

/** The desktop's core is a process of its own, which listens and syncs while its window is hidden too. */
export const followSync: typeof Phone.followSync = () => () => undefined;

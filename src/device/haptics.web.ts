import type * as Phone from './haptics';

/** A desktop has nothing to vibrate. */
export const tap: typeof Phone.tap = () => undefined;

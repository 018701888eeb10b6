import type * as Phone from './appSwitcher';

/** A page has no say over the system's window previews. */
export const setAppSwitcherCovered: typeof Phone.setAppSwitcherCovered = async () => undefined;

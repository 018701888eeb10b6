import type * as Phone from './systemSettings';

/** No page may open its browser's settings. */
export const openSystemSettings: typeof Phone.openSystemSettings = async () => false;

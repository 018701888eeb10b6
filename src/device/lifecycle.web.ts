import type * as Phone from './lifecycle';

function onVisibility(state: DocumentVisibilityState, run: () => void): () => void {
  const listener = (): void => {
    if (document.visibilityState === state) run();
  };
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}

/** A closing window is hidden first, so this is also its last chance to save. */
export const onBackground: typeof Phone.onBackground = (run) => onVisibility('hidden', run);

export const onForeground: typeof Phone.onForeground = (run) => onVisibility('visible', run);

export const holdClose: typeof Phone.holdClose = () => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

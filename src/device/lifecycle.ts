import { AppState } from 'react-native';

// iOS is merely `inactive` under a Face ID or permission prompt, which counts as neither change.
function onChange(run: (inBackground: boolean) => void): () => void {
  let inBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== (inBackground ? 'active' : 'background')) return;
    inBackground = !inBackground;
    run(inBackground);
  });
  return () => subscription.remove();
}

export function onBackground(run: () => void): () => void {
  return onChange((inBackground) => inBackground && run());
}

export function onForeground(run: () => void): () => void {
  return onChange((inBackground) => !inBackground && run());
}

/** Makes a desktop window ask before it closes, until released. A phone app cannot hold its closing. */
export function holdClose(): () => void {
  return () => undefined;
}

import type * as Phone from './undoKeys';

export const onUndoKeys: typeof Phone.onUndoKeys = (undo, redo) => {
  const listener = (event: KeyboardEvent): void => {
    // A text field has a history of its own.
    if (!(event.ctrlKey || event.metaKey) || (event.target as Element).matches('input, textarea')) return;
    // On a layout without Latin letters, the key's place stands for its letter.
    const letter = /^[a-z]$/i.test(event.key) ? event.key.toUpperCase() : event.code.replace('Key', '');
    if (letter !== 'Z' && letter !== 'Y') return;
    event.preventDefault();
    if (letter === 'Y' || event.shiftKey) redo();
    else undo();
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
};

import type * as Phone from './pagingKeys';

export const onPagingKeys: typeof Phone.onPagingKeys = (page) => {
  const listener = ({ key, altKey, metaKey, target }: KeyboardEvent): void => {
    // Fields move their caret with these keys, and players seek.
    if (altKey || metaKey || (target as Element).matches('input, textarea, video')) return;
    if (key === 'ArrowLeft' || key === 'ArrowRight') page(key === 'ArrowLeft' ? -1 : 1);
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
};

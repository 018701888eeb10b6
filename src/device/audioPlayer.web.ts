import { AppError } from '@/core/errors';
import type { OpenPlayer } from './audio.types';

export const openPlayer: OpenPlayer = (url, { onPosition, onStopped, onError }) => {
  const audio = new Audio(url);
  const open = new AbortController();
  const { signal } = open;
  // The element's own `timeupdate` comes too seldom to move a playhead.
  const ticker = setInterval(() => {
    if (!audio.paused) onPosition(audio.currentTime * 1000);
  }, 50);
  audio.addEventListener('pause', () => audio.paused && onStopped(audio.ended), { signal });
  audio.addEventListener('error', () => onError(new AppError('recordings.unplayable')), { signal });

  return {
    async play(fromMs) {
      audio.currentTime = fromMs / 1000;
      try {
        await audio.play();
      } catch (error) {
        // Pausing before it has begun rejects, and a file that fails has raised `error` already.
        if (!audio.error && !(error instanceof DOMException && error.name === 'AbortError')) throw error;
      }
    },
    pause: () => audio.pause(),
    close() {
      open.abort();
      clearInterval(ticker);
      audio.removeAttribute('src');
      audio.load();
    },
  };
};

import { createAudioPlayer } from 'expo-audio';
import { AppError } from '@/core/errors';
import type { OpenPlayer } from './audio.types';
import { prepareToPlay } from './audioSession';

export const openPlayer: OpenPlayer = (url, { onPosition, onStopped, onError }) => {
  const player = createAudioPlayer(url, { updateInterval: 50 });
  let wanted = false;
  let sounding = false;
  const statuses = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError(new AppError('recordings.unplayable'));
    else if (status.didJustFinish) onStopped(true);
    else if (status.playing) onPosition(status.currentTime * 1000);
    else if (sounding && !status.isBuffering) onStopped(false);
    sounding = wanted && status.playing;
  });

  return {
    async play(fromMs) {
      wanted = true;
      sounding = false;
      await prepareToPlay();
      if (wanted) await player.seekTo(fromMs / 1000, 0, 0);
      if (wanted) player.play();
    },
    pause() {
      wanted = false;
      sounding = false;
      player.pause();
    },
    close() {
      wanted = false;
      statuses.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};

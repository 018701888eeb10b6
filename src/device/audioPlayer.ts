import { createAudioPlayer } from 'expo-audio';
import { AppError } from '@/core/errors';
import type { OpenPlayer } from './audio.types';
import { prepareToPlay } from './audioSession';

export const openPlayer: OpenPlayer = (url, { onPosition, onStopped, onError }) => {
  // Otherwise each pause ends iOS's one audio session, and with it a take that has begun meanwhile.
  const player = createAudioPlayer(url, { updateInterval: 50, keepAudioSessionActive: true });
  let wanted = false;
  let sounding = false;
  // The library resumes what the system paused, even under a lock. That must be silent until it is paused again.
  function want(sound: boolean): void {
    wanted = sound;
    sounding = false;
    player.muted = !sound;
  }
  function stopped(atEnd: boolean): void {
    want(false);
    onStopped(atEnd);
  }
  const statuses = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError(new AppError('recordings.unplayable'));
    else if (status.didJustFinish) stopped(true);
    else if (status.playing && !wanted) player.pause();
    else if (status.playing) onPosition(status.currentTime * 1000);
    else if (sounding && !status.isBuffering) stopped(false);
    sounding = wanted && status.playing;
  });

  return {
    async play(fromMs) {
      want(true);
      await prepareToPlay();
      if (wanted) await player.seekTo(fromMs / 1000, 0, 0);
      if (wanted) player.play();
    },
    pause() {
      want(false);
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

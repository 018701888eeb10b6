import { AudioContext, AudioManager } from 'react-native-audio-api';
import type { OpenSpeaker } from './audio.types';
import { prepareToPlay } from './audioSession';

/** expo-audio plays only files, which can neither change while they play nor loop without a gap. */
export const openSpeaker: OpenSpeaker = async (sampleRate, onBlockEnded) => {
  // iOS has one audio session, and expo-audio is in charge of it.
  AudioManager.disableSessionManagement();
  await prepareToPlay();
  const context = new AudioContext({ sampleRate });
  const queue = context.createBufferQueueSource();
  queue.onBufferEnded = onBlockEnded;
  queue.connect(context.destination);
  let started = false;

  return {
    enqueue(samples) {
      const buffer = context.createBuffer(1, samples.length, sampleRate);
      buffer.copyToChannel(samples, 0);
      queue.enqueueBuffer(buffer);
      // The library's default offset fails its own range check.
      if (!started) queue.start(0, 0);
      started = true;
    },
    close() {
      queue.onBufferEnded = null;
      return context.close();
    },
  };
};

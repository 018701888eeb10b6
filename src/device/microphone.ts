import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { AppError } from '@/core/errors';
import type { OpenMicrophone } from './audio.types';

const KEEP_AWAKE_TAG = 'microphone';
const WATCH_EVERY_MS = 1000;
const MISSED_WATCHES = 2;

export const openMicrophone: OpenMicrophone = async ({ onSamples, onInterrupted }) => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;

  // The stream reports no interruptions, so buffers that stop coming are taken for one.
  let missed = 0;
  const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'int16' });
  const buffers = stream.addListener('audioStreamBuffer', ({ data }) => {
    missed = 0;
    onSamples(new Int16Array(data));
  });
  try {
    await stream.start();
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  } catch {
    stream.release();
    throw new AppError('recordings.noMicrophone');
  }
  const watch = setInterval(() => {
    if (++missed > MISSED_WATCHES) onInterrupted();
  }, WATCH_EVERY_MS);
  // Android feeds silence to an app in the background, which would pass for a take.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background' && Platform.OS === 'android') onInterrupted();
  });

  return {
    sampleRate: stream.sampleRate,
    close() {
      clearInterval(watch);
      appState.remove();
      buffers.remove();
      stream.stop();
      stream.release();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
};

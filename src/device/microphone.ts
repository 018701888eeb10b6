import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { AppError } from '@/core/errors';
import type { OpenMicrophone } from './audio.types';
import { startRecordingService, type RecordingService } from './recordingService';

const KEEP_AWAKE_TAG = 'microphone';
const WATCH_EVERY_MS = 1000;
const MISSED_WATCHES = 2;

export const openMicrophone: OpenMicrophone = async ({ onSamples, onInterrupted }) => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;

  // The stream reports no interruptions, so buffers that stop coming are taken for one.
  let missed = 0;
  let service: RecordingService | undefined;
  const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'int16' });
  const buffers = stream.addListener('audioStreamBuffer', ({ data }) => {
    missed = 0;
    const samples = new Int16Array(data);
    onSamples(samples);
    service?.hear(samples);
  });
  function release(): void {
    buffers.remove();
    stream.stop();
    stream.release();
    service?.stop();
    void deactivateKeepAwake(KEEP_AWAKE_TAG);
  }
  try {
    await stream.start();
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    if (Platform.OS === 'android') service = await startRecordingService(stream.sampleRate, onInterrupted);
  } catch {
    release();
    throw new AppError('recordings.noMicrophone');
  }
  const watch = setInterval(() => {
    if (++missed > MISSED_WATCHES) onInterrupted();
  }, WATCH_EVERY_MS);

  return {
    sampleRate: stream.sampleRate,
    close() {
      clearInterval(watch);
      release();
    },
  };
};

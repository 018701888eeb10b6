import { AppError } from '@/core/errors';
import type { OpenMicrophone } from './audio.types';

/** Made for calls, these pump the level and treat a held note as noise. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

async function requestStream(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw new AppError('recordings.noMicrophone');
  }
}

/** The browser drops a wake lock when the window is hidden, and may refuse one; the take goes on regardless. */
function keepAwake(signal: AbortSignal): void {
  const request = async (): Promise<void> => {
    const lock = await navigator.wakeLock.request();
    if (signal.aborted) await lock.release();
    else signal.addEventListener('abort', () => void lock.release());
  };
  const tryRequest = (): void => void request().catch(() => undefined);
  tryRequest();
  document.addEventListener('visibilitychange', tryRequest, { signal });
}

export const openMicrophone: OpenMicrophone = async ({ onSamples, onInterrupted }) => {
  const stream = await requestStream();
  if (!stream) return null;

  const context = new AudioContext({ sampleRate: 48_000 });
  const open = new AbortController();
  const { signal } = open;
  const close = (): void => {
    open.abort();
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };

  try {
    await context.audioWorklet.addModule('/microphone-worklet.js');
    const capture = new AudioWorkletNode(context, 'microphone', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    capture.port.addEventListener('message', (event) => onSamples(event.data as Int16Array), { signal });
    capture.port.start();
    context.createMediaStreamSource(stream).connect(capture);
  } catch (error) {
    close();
    throw error;
  }
  for (const track of stream.getTracks()) {
    track.addEventListener('ended', onInterrupted, { signal });
    track.addEventListener('mute', onInterrupted, { signal });
  }
  keepAwake(signal);
  return { sampleRate: context.sampleRate, close };
};

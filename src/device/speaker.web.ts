import type { OpenSpeaker } from './audio.types';

const LEAD_SECONDS = 0.08;

export const openSpeaker: OpenSpeaker = async (sampleRate, onBlockEnded) => {
  const context = new AudioContext({ sampleRate });
  await context.resume();
  // Counted in whole frames, so that each block begins on the very frame after the last.
  let nextFrame = 0;

  return {
    enqueue(samples) {
      if (nextFrame <= context.currentTime * sampleRate) {
        nextFrame = Math.ceil((context.currentTime + LEAD_SECONDS) * sampleRate);
      }
      const buffer = context.createBuffer(1, samples.length, sampleRate);
      buffer.copyToChannel(samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.onended = onBlockEnded;
      source.connect(context.destination);
      source.start(nextFrame / sampleRate);
      nextFrame += samples.length;
    },
    close: () => context.close(),
  };
};

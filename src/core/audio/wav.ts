import { utf8ToBytes } from '@noble/hashes/utils.js';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_FRAME = 2;
export const FULL_SCALE = 32767;

const SAMPLE_RATE_OFFSET = 24;
const UNKNOWN_LENGTH = 0xffffffff;

/** Mono 16-bit PCM. Without `frames` it is a streaming header, which tells a reader to go on to the end. */
export function wavHeader(sampleRate: number, frames?: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const dataBytes = frames === undefined ? UNKNOWN_LENGTH : frames * BYTES_PER_FRAME;
  header.set(utf8ToBytes('RIFF'), 0);
  view.setUint32(4, Math.min(dataBytes + WAV_HEADER_BYTES - 8, UNKNOWN_LENGTH), true);
  header.set(utf8ToBytes('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(SAMPLE_RATE_OFFSET, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_FRAME * 8, true);
  header.set(utf8ToBytes('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

export function sampleRateOf(header: Uint8Array): number {
  return new DataView(header.buffer, header.byteOffset).getUint32(SAMPLE_RATE_OFFSET, true);
}

/** A view where the bytes are aligned, otherwise a copy. Every supported processor is little-endian. */
export function samplesOf(bytes: Uint8Array): Int16Array {
  const aligned = bytes.byteOffset % BYTES_PER_FRAME === 0 ? bytes : new Uint8Array(bytes);
  return new Int16Array(aligned.buffer, aligned.byteOffset, Math.floor(aligned.length / BYTES_PER_FRAME));
}

export function bytesOf(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** Whole milliseconds, so that a time never lies past the last frame. */
export function framesToMs(frames: number, sampleRate: number): number {
  return Math.floor((frames * 1000) / sampleRate);
}

export function msToFrames(ms: number, sampleRate: number): number {
  return Math.round((ms * sampleRate) / 1000);
}

/** Reads a mono 16-bit WAV file without the app's own code, and refuses a header that is not true. */
export function parseWav(bytes) {
  const file = Buffer.from(bytes);
  const sampleRate = file.readUInt32LE(24);
  const isTrue =
    file.toString('latin1', 0, 4) + file.toString('latin1', 8, 16) + file.toString('latin1', 36, 40) ===
      'RIFFWAVEfmt data' &&
    file.readUInt32LE(4) === file.length - 8 &&
    file.readUInt32LE(40) === file.length - 44 &&
    file.readUInt32LE(28) === sampleRate * 2 &&
    [20, 22, 32, 34].map((offset) => file.readUInt16LE(offset)).join() === '1,1,2,16';
  if (!isTrue) throw new Error('Not a mono 16-bit WAV file with a true header');
  return { sampleRate, samples: new Int16Array(new Uint8Array(file.subarray(44)).buffer) };
}

export async function collect(stream) {
  const chunks = [];
  for await (const chunk of stream) chunks.push(chunk);
  return Buffer.concat(chunks);
}

export function peak(samples) {
  return samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
}

/** The amplitude of one frequency in `samples`, under a Hann window. */
export function amplitudeAt(samples, frequency, sampleRate) {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, at) => {
    const windowed = sample * (1 - Math.cos((2 * Math.PI * at) / samples.length));
    real += windowed * Math.cos((2 * Math.PI * frequency * at) / sampleRate);
    imaginary += windowed * Math.sin((2 * Math.PI * frequency * at) / sampleRate);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** The frames at which sound follows at least 100 frames of silence. */
export function onsets(samples) {
  const found = [];
  let lastSound = -Infinity;
  samples.forEach((sample, at) => {
    if (sample === 0) return;
    if (at - lastSound > 100) found.push(at);
    lastSound = at;
  });
  return found;
}

/** PCM that rises and falls like sung phrases. */
export function phrases(seconds, sampleRate = 48_000, level = 12_000) {
  const samples = new Int16Array(Math.round(seconds * sampleRate));
  for (let frame = 0; frame < samples.length; frame++) {
    const time = frame / sampleRate;
    const swell = Math.sin(time * 1.7) ** 2 * (0.6 + 0.4 * Math.sin(time * 9.1));
    samples[frame] = level * swell * Math.sin(2 * Math.PI * 220 * time);
  }
  return new Uint8Array(samples.buffer);
}

/** Records `pcm` through the workspace, `repeats` times over, and gives the recording's id. */
export async function seedRecording(
  workspace,
  title,
  pcm,
  { repeats = 1, sampleRate = 48_000, folderId = null } = {},
) {
  const takeId = await workspace.audio.startTake({ title, sampleRate, destination: { folderId } });
  for (let round = 0; round < repeats; round++) await workspace.audio.appendTake(takeId, pcm);
  return workspace.audio.finishTake(takeId);
}

/** A sequence with drums on the given steps, as in `withHits(blank, { kick: [0, 8] })`. */
export function withHits(sequence, hits) {
  const tracks = sequence.tracks.map(({ sample, steps }) => ({
    sample,
    steps: steps.map((_, step) => hits[sample]?.includes(step) ?? false),
  }));
  return { ...sequence, tracks };
}

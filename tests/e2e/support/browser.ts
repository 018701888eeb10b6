import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { findBrowser } from '../../../desktop/browser';

export const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  desktop: { viewport: { width: 1280, height: 800 }, hasTouch: false },
};

/** What the fake microphone hears, without end. */
export const TONE = { frequency: 440, amplitude: 0.25 };

function toneFile() {
  const rate = 48_000;
  const wav = Buffer.alloc(44 + rate * 2);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  [16, 0x0001_0001, rate, rate * 2, 0x0010_0002].forEach((field, index) =>
    wav.writeUInt32LE(field, 16 + index * 4),
  );
  wav.write('data', 36);
  wav.writeUInt32LE(rate * 2, 40);
  for (let index = 0; index < rate; index++) {
    const sample = TONE.amplitude * Math.sin((2 * Math.PI * TONE.frequency * index) / rate);
    wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2);
  }
  const file = path.join(os.tmpdir(), `creative-notes-${os.userInfo().username}-tone.wav`);
  // Renamed into place, since another run's browser may be reading it.
  fs.writeFileSync(`${file}.${process.pid}`, wav);
  fs.renameSync(`${file}.${process.pid}`, file);
  return file;
}

export function browserOptions(): LaunchOptions {
  return {
    executablePath: findBrowser(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${toneFile()}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}

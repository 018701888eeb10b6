export interface MicrophoneListener {
  /** Mono 16-bit PCM, about ten times a second. */
  onSamples(samples: Int16Array): void;
  /** The system took the microphone away. Close it: nothing more will come. */
  onInterrupted(): void;
}

export interface Microphone {
  sampleRate: number;
  close(): void;
}

/** Null when the permission is refused. Fails with `recordings.noMicrophone` when none can be opened. */
export type OpenMicrophone = (listener: MicrophoneListener) => Promise<Microphone | null>;

export interface PlayerListener {
  onPosition(ms: number): void;
  /** It reached the end, or the system paused it. */
  onStopped(atEnd: boolean): void;
  onError(error: unknown): void;
}

/** Plays one audio file. */
export interface Player {
  play(fromMs: number): Promise<void>;
  pause(): void;
  close(): void;
}

export type OpenPlayer = (url: string, listener: PlayerListener) => Player;

/** Plays blocks of mono samples back to back, with nothing between them. */
export interface Speaker {
  enqueue(samples: Float32Array<ArrayBuffer>): void;
  close(): Promise<void>;
}

export type OpenSpeaker = (sampleRate: number, onBlockEnded: () => void) => Promise<Speaker>;

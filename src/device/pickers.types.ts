/** A file from outside, read a piece at a time. Call `discard` when done with it, whatever happened. */
export interface PickedFile {
  name: string;
  size: number;
  /** For the platform's own decoders. */
  uri: string;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the copy that the picker made, never the user's own file. */
  discard(): void;
}

export type VisualKind = 'image' | 'video';

/** The system refused the permission that a picker needs. */
export type Refusal = 'photos' | 'camera';

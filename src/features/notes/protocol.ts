import type { InkPalette } from '@/core/drawing';
import type { BlockChange, NoteNode } from '@/core/notes/document';
import type { Embed } from '@/core/notes/embeds';

/*
 * The editor's page runs in a WebView, which cannot reach the app's files and may be killed at any time.
 * So it keeps nothing: it is given everything by message, and reports each edit as it happens.
 */

export type Command =
  'bold' | 'italic' | 'heading' | 'subheading' | 'bulletList' | 'orderedList' | 'checklist' | 'undo' | 'redo';

export interface ToolbarState {
  active: Command[];
  unavailable: Command[];
}

export interface Look {
  /** CSS custom properties, named without their dashes. */
  variables: Record<string, string>;
  palette: InkPalette;
  language: string;
  direction: 'ltr' | 'rtl';
  labels: Record<'note' | 'checklist' | 'play' | 'pause' | 'remove' | Embed['type'], string>;
}

export interface FontFile {
  family: 'note' | 'note-rtl';
  descriptors: { weight?: 'bold'; style?: 'italic'; sizeAdjust: string };
  base64: string;
}

export interface MemoStatus {
  attachmentId: string;
  playing: boolean;
  /** From 0 to 1. */
  progress: number;
  time: string;
}

export type EmbedMessage =
  | { type: 'insert'; embed: Embed }
  /** Replaces the handwriting that was last opened. */
  | { type: 'redrawn'; embed: Embed<'handwriting'> };

export type HostMessage =
  /** `session` names this load. The page quotes it, so that an edit is never applied to other content. */
  | { type: 'load'; session: string; doc: NoteNode }
  | { type: 'look'; look: Look }
  | { type: 'fonts'; files: FontFile[] }
  | { type: 'focus' }
  /** Takes the focus back, with the caret where it was. */
  | { type: 'resume' }
  | { type: 'command'; command: Command }
  | EmbedMessage
  /** A phrase replaces its earlier guesses, until it is final. */
  | { type: 'dictated'; text: string; isFinal: boolean }
  | { type: 'picture'; attachmentId: string; url: string }
  | { type: 'memo'; status: MemoStatus };

export type PageEvent =
  | { type: 'ready' }
  | { type: 'loaded' }
  /** The note holds something that this version would drop. It was not loaded. */
  | { type: 'unsupported' }
  | { type: 'change'; change: BlockChange }
  | { type: 'toolbar'; state: ToolbarState }
  /** An embed came into view, and needs its picture or its time. */
  | { type: 'shown'; embed: Embed<'image' | 'voiceMemo'> }
  | { type: 'open'; embed: Embed }
  | { type: 'seek'; embed: Embed<'voiceMemo'>; progress: number }
  | { type: 'removed'; attachmentId: string }
  | { type: 'mediaNotPasted' };

/** In the shape of tentap's own messages. */
export interface PageMessage {
  type: 'note';
  payload: { session: string; event: PageEvent };
}

import type { AppError } from '@/core/errors';
import type { Kind, PayloadOf } from '@/core/kinds';
import type { AttachmentInfo, Entry } from '@/core/library/types';
import type { Destination } from '@/core/media/types';

/** An open item. Changes are saved within 2 s, and at once on leaving; an untouched new item never is. */
export interface ItemEditor<K extends Kind = Kind> {
  id: string;
  kind: K;
  folderId: string | null;
  title: string;
  payload: PayloadOf<K>;
  /** As of the last save. */
  attachments: Record<string, AttachmentInfo>;
  /** False until a new item's first save. */
  stored: boolean;
  conflict: boolean;
  /** Rises when the content is replaced from outside: by sync, or by another window. */
  generation: number;
  /** For attachments that are added to this item. */
  destination: Destination;
  /** Set while a failed save is being retried. */
  saveError: AppError | null;
  setTitle(title: string): void;
  setPayload(change: (current: PayloadOf<K>) => PayloadOf<K>): void;
  /** As the Library shows it; null until a new item's first save. */
  entry: Entry | null;
  /** Saves now; rejects when that fails. */
  flush(): Promise<void>;
}

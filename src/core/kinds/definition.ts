import type { ZodType } from 'zod';
import type { Area } from './areas';

/** All that library, search, trash, lock, sync and backup know about one kind of item. */
export interface KindDefinition<Payload, Preview> {
  area: Area;
  schema: ZodType<Payload>;
  /** Kept out of lists and search, and read with `items.ofKind`. Only `counted` ones add to their area's count. */
  unlisted?: 'counted' | 'uncounted';
  /** What search finds, beside the title. */
  text(payload: Payload): string;
  /** What a card shows: small JSON, about 2 KB at most. */
  preview(payload: Payload): Preview;
  /** Every attachment that the payload names. The item keeps exactly these. */
  attachmentIds(payload: Payload): string[];
  /** Further albums that also show the item. */
  albumIds?(payload: Payload): string[];
}

export function defineKind<Payload, Preview>(
  definition: KindDefinition<Payload, Preview>,
): KindDefinition<Payload, Preview> {
  return definition;
}

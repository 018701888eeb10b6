import { definitionOf } from '../kinds';

/** What lists need from a payload. */
export interface Description {
  preview: unknown;
  albumIds: string[];
}

export const NO_DESCRIPTION: Description = { preview: null, albumIds: [] };

/** Undefined when the text is not a valid payload of that kind. */
export function parsePayload(kind: string, text: string): unknown {
  try {
    return definitionOf(kind)?.schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** An invalid payload is kept and listed without a preview; opening it reports the damage. */
export function describe(kind: string, payload: unknown): Description {
  const definition = definitionOf(kind);
  if (!definition || payload === undefined) return NO_DESCRIPTION;
  return { preview: definition.preview(payload), albumIds: definition.albumIds?.(payload) ?? [] };
}

/** The list with one entry at another place, or the same list when it is there already or cannot go there. */
export function moveTo<Entry extends { id: string }>(entries: Entry[], id: string, index: number): Entry[] {
  const from = entries.findIndex((entry) => entry.id === id);
  if (from < 0 || from === index || index < 0 || index >= entries.length) return entries;
  const moved = entries.filter((entry) => entry.id !== id);
  moved.splice(index, 0, entries[from]!);
  return moved;
}

export const hasUniqueIds = (entries: { id: string }[]): boolean =>
  new Set(entries.map(({ id }) => id)).size === entries.length;

/** The same payload when its list comes back as it was, so that nothing is saved and no undo step is spent. */
export function withList<Payload, Key extends keyof Payload>(
  payload: Payload,
  key: Key,
  change: (list: Payload[Key]) => Payload[Key],
): Payload {
  const list = change(payload[key]);
  return list === payload[key] ? payload : { ...payload, [key]: list };
}

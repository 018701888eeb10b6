import { hasCode } from '@/core/errors';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { isProtected, LIVE, stateOf, TRASHED } from '@/core/records/versions';
import type { Member } from '../../../support/sync/fleet';
import { notePayload } from '../../../support/library';
import type { Chance } from './chance';
import type { Seen } from './ledger';

export const password = 'harbour lights';
const DAY_MS = 86_400_000;

const HABITS = [
  ['edit', 'trash', 'restore'],
  ['edit', 'trash', 'restore', 'erase', 'expire'],
  ['edit', 'lock', 'unlock'],
  ['edit', 'lock', 'unlock', 'move', 'write'],
  ['edit', 'nest', 'rename', 'trash', 'restore', 'folder', 'lock'],
  [
    'edit',
    'trash',
    'restore',
    'erase',
    'expire',
    'lock',
    'unlock',
    'move',
    'nest',
    'rename',
    'write',
    'folder',
  ],
];

/** A history that does few kinds of thing, to few records, meets the rare orders of them far more often. */
export function pickHabits(chance: Chance): string[] {
  return chance.pick(HABITS)!;
}

/** Does one thing on one device, through the same calls as the interface. Returns what it was. */
export async function act(
  member: Member,
  seen: Seen[],
  chance: Chance,
  title: string,
  habits: string[],
): Promise<string> {
  const { library, items, trash, lock, media } = member.workspace;
  const live = seen.filter((record) => stateOf(record) === LIVE);
  const folders = live.filter(({ kind }) => kind === 'folder');
  const trashed = seen.filter((record) => stateOf(record) === TRASHED);
  const notes = live.filter(({ kind }) => kind === 'note');
  const place = chance.pick([null, ...folders.map(({ id }) => id)]) ?? null;

  async function payloadFor(destination: { folderId?: string | null; itemId?: string }, kept: string[] = []) {
    if (chance.below(4) > 0) return notePayload(title, kept);
    const picture = bytesSource(
      new TextEncoder().encode(`picture of ${title};`.repeat(1 + chance.below(40))),
    );
    const { id } = await uploadAttachment(media, picture, { extension: 'png', ...destination });
    return notePayload(title, [id]);
  }

  async function write() {
    const payload = await payloadFor({ folderId: place });
    await items.create({ kind: 'note', folderId: place, title, payload });
  }

  async function edit(id: string) {
    const { version, attachments } = await items.get(id, 'note');
    await items.save(id, version, {
      title,
      payload: await payloadFor({ itemId: id }, Object.keys(attachments)),
    });
    await items.close(id);
  }

  async function move(id: string) {
    await library.move([id], place).catch((error) => {
      if (!hasCode(error, 'core.folderInItself')) throw error;
    });
  }

  async function waitAMonth() {
    member.clock.time += 31 * DAY_MS;
    await trash.list({ limit: 1 });
  }

  const deeds: [
    weight: number,
    name: string,
    targets: Seen[] | null,
    run: (id: string) => Promise<unknown>,
  ][] = [
    [1, 'write', null, write],
    [1, 'folder', null, () => library.createFolder({ area: 'notes', parentId: place, name: title })],
    [5, 'edit', notes, edit],
    [1, 'rename', folders, (id) => library.rename(id, title)],
    [3, 'move', notes, move],
    [8, 'nest', folders, move],
    [3, 'trash', live, (id) => trash.add([id])],
    [2, 'restore', trashed, (id) => trash.restore([id])],
    [1, 'erase', trashed, (id) => trash.erase([id])],
    [1, 'expire', trashed, waitAMonth],
    [3, 'lock', live, (id) => lock.lock([id])],
    [4, 'unlock', live.filter(isProtected), (id) => lock.unlock([id])],
  ];
  const possible = deeds.filter(([, name, targets]) => habits.includes(name) && targets?.length !== 0);
  if (possible.length === 0) return act(member, seen, chance, title, ['write']);
  const [, name, targets, run] = chance.pick(
    possible.flatMap((deed) => Array<typeof deed>(deed[0]).fill(deed)),
  )!;
  // Originals are chosen more often than their copies, so that devices collide.
  const target =
    targets && chance.pick(targets.flatMap((each) => Array<Seen>(each.copyOf ? 1 : 4).fill(each)));

  for (const { id } of seen.filter(isProtected)) {
    if (!(await lock.gate(id))?.open) await lock.grant(id, { password });
  }
  await run(target?.id ?? '');
  return `${name} ${target?.plain?.title ?? ''} (${title}, in ${seen.find(({ id }) => id === place)?.plain?.title})`;
}

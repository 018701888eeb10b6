import type { Workspace } from '@/core/workspace/types';
import { notePayload } from '../library';

export async function editNote(workspace: Workspace, id: string, text: string) {
  const { title, version } = await workspace.items.get(id, 'note');
  await workspace.items.save(id, version, { title, payload: notePayload(text) });
  await workspace.items.close(id);
}

export function textIn(payload: unknown) {
  return /"text":"(.*?)"/.exec(JSON.stringify(payload))?.[1];
}

/** The texts of all live notes that can be read, sorted. */
export async function noteTexts(workspace: Workspace) {
  return (await workspace.items.ofKind('note')).map(({ payload }) => textIn(payload)).sort();
}

export async function shownCode({ sync }: Workspace) {
  await sync.offerCode();
  const { offer, addresses } = await sync.status();
  if (offer?.state !== 'open') throw new Error('No code is shown');
  return { code: offer.code, address: addresses[0]! };
}

export async function pair(showing: Workspace, typing: Workspace) {
  const { code, address } = await shownCode(showing);
  await typing.sync.pair(code, address);
  await showing.sync.withdrawCode();
}

import { expect, test, vi } from 'vitest';
import { openTestDevice } from '../../../tests/support/core';
import { addNote, notePayload } from '../../../tests/support/library';
import { createAutosave } from './autosave';

const connection = vi.hoisted(() => ({ workspace: {}, subscribe: () => () => undefined }));
vi.mock('@/device/connection', () => connection);
vi.mock('@/device/lifecycle', () => ({
  holdClose: () => () => undefined,
  onBackground: () => () => undefined,
}));
vi.mock('@/components/ui/feedback', () => ({ reportError: vi.fn(), toast: vi.fn() }));
vi.mock('@/i18n', () => ({ i18n: { t: String } }));

test('an item reopened just as its last save ends is read again, and its images can be undone', async () => {
  const device = await openTestDevice();
  const { workspace } = device;
  Object.assign(connection, { workspace, subscribe: device.connection.subscribe });
  const image = await device.upload(Buffer.from('picture'), 'png');
  const { id, payload } = await addNote(workspace, 'Song', 'words', null, [image.id]);
  const { store, show } = createAutosave({ item: await workspace.items.get(id, 'note') });
  const { flush, setPayload } = store.getState();
  show()();
  await flush();
  await workspace.library.rename(id, 'Renamed');

  const leave = show();
  await flush();
  expect(store.getState().title).toBe('Renamed');
  for (const next of [notePayload('words'), payload]) {
    setPayload(() => next);
    await flush();
  }
  expect(await workspace.media.read(id, image.id)).toHaveLength(7);
  leave();
  await flush();
});

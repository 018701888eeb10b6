import { eventually, find, press, show } from './phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { confirm, toast } from '@/components/ui/feedback';
import { workspace } from '@/device/connection';
import { AREA_UI } from '@/features/areas/registry';

const PASSWORD = 'harbour lights';

const listeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});
const become = (state: AppStateStatus) => act(() => listeners.forEach((listener) => listener(state)));

async function unlock() {
  const field = await eventually(() => screen.getByLabelText('Password'));
  fireEvent.changeText(field, PASSWORD);
  await press('Unlock');
}

beforeAll(async () => {
  await workspace.settings.update({ firstLaunchDone: true });
  await workspace.lock.setPassword(PASSWORD);
});

it('opens a link to a locked item after its password', async () => {
  const payload = AREA_UI.notes.kinds.note!.blank!();
  const { id } = await workspace.items.create({ kind: 'note', folderId: null, title: 'Diary', payload });
  await workspace.lock.lock([id], 'locking');
  show(`/item/note/${id}`);
  await unlock();
  await eventually(() => screen.getByDisplayValue('Diary'));
});

it('hides dialogs and messages from leaving until it is known that the app stays open', async () => {
  await workspace.lock.setAppLock(true, PASSWORD);
  show('/trash');
  await find('heading', 'Trash');
  act(() => {
    void confirm({ title: 'Delete Diary?', confirmLabel: 'Delete' });
    toast('Diary was moved');
  });
  const question = screen.getByText('Delete Diary?');
  await eventually(() => expect(question).toBeVisible());

  for (const state of ['background', 'active'] as const) {
    become(state);
    expect(question).not.toBeVisible();
    expect(screen.queryByText('Diary was moved')).toBeNull();
  }
  await eventually(() => expect(question).toBeVisible());
});

it('locks when Android draws the interface anew after a long absence', async () => {
  await workspace.lock.away();
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 61_000);
  show('/trash');
  await find('heading', 'Locked');
});

import { expect, test, vi } from 'vitest';
import { useLock } from '@/stores/lock';
import { openTestDevice, PASSWORD } from '../../../tests/support/core';
import { addFolder } from '../../../tests/support/library';
import { askForGrant, dismissPrompt, submitGrant } from './grants';

const connection = vi.hoisted(() => ({ workspace: {} }));
vi.mock('@/device/connection', () => connection);
vi.mock('@/components/ui/feedback', () => ({ reportError: vi.fn() }));
vi.mock('@/i18n', () => ({}));

test('a prompt that is closed while the password is being checked leaves the folder locked', async () => {
  const { workspace } = await openTestDevice();
  connection.workspace = workspace;
  await workspace.lock.setPassword(PASSWORD);
  const id = await addFolder(workspace, 'Diary');
  await workspace.lock.lock([id]);

  const answer = askForGrant(id);
  const checking = submitGrant(useLock.getState().prompt, { password: PASSWORD });
  dismissPrompt();
  await checking;
  expect(await answer).toBeNull();
  expect(await workspace.lock.gate(id)).toEqual({ id, open: false });
});

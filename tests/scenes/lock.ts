import { addNote, button, choose } from '../e2e/support/library';
import { enterPassword, PASSWORD, setNewPassword } from '../e2e/support/lock';
import type { Tour } from '../gallery/tour';

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page } = app;
    await addNote(app, 'Unreleased lyrics', 'The tide keeps what the harbour lets go');
    await app.open('/library/notes');
    await choose(page, 'Unreleased lyrics', 'Lock');
    await page.getByLabel('Type it again').waitFor();
    await show('new-password');
    await setNewPassword(page, 'Save');

    await button(page, 'Unreleased lyrics, Locked').click();
    await enterPassword(page, 'not this one');
    await page.getByText('Wrong password.').waitFor();
    await show('prompt');

    await app.workspace.lock.setAppLock(true, PASSWORD);
    await app.open('/');
    await page.getByRole('heading', { name: 'Locked' }).waitFor();
    await show('lock-screen');
  },
};

import { button, recorded } from '../e2e/support/audio';
import type { Tour } from '../gallery/tour';
import { phrases, seedRecording } from '../support/audio';

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    await seedRecording(workspace, 'Rain on the studio roof', phrases(9, 48_000, 4000));
    await seedRecording(workspace, 'Harbour song, second verse', phrases(42));
    await app.open('/library/recordings');
    await button(page, 'New recording').click();
    await recorded(page, 1);
    await show('recorder');
    await button(page, 'Close').click();
    await show('recorder-bar');
    await button(page, 'Stop').click();
    await page.getByText('Recording saved').waitFor();

    await app.open('/library/recordings');
    await page.getByText('Harbour song, second verse').click();
    await page.getByRole('textbox', { name: 'Trim start' }).fill('6.5');
    await page.getByRole('textbox', { name: 'Trim end' }).fill('0:35');
    await button(page, 'Fade out').click();
    await page.getByRole('slider', { name: 'Playback position' }).click();
    await show('recording-editor');

    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await app.open('/library/recordings');
    await button(page, 'New recording').click();
    await button(page, 'Open settings').waitFor();
    await show('permission-refused');
    await button(page, 'Open settings').click();
    await show('permission-steps');
  },
};

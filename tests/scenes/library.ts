import { addFolder, addNote, button, card, choose } from '../e2e/support/library';
import type { Tour } from '../gallery/tour';

export const tour: Tour = {
  options: { path: '/library/notes' },
  async play(app, show) {
    const { page, workspace } = app;
    await page.getByText('Nothing here yet').waitFor();
    await show('library-empty');

    const songs = await addFolder(app, 'Songs');
    const diary = await addFolder(app, 'Diary');
    await addFolder(app, 'Second album', songs.id);
    await addFolder(app, 'Short film');
    const scrap = await addNote(app, 'Old set list', 'Lantern, Low tide, The long way round');
    const letter = await addNote(app, 'Letter, unsent', 'Not yet.');
    await addNote(app, 'Colours for the kitchen mural', 'Ochre, sea glass, and one loud red for the door.');
    await addNote(app, 'Things to borrow', 'A ladder, the wide lens, two clamp lights');
    await addNote(
      app,
      'Shot list',
      'Open on the harbour at dawn. Hold until the first boat crosses the frame, then cut to the hands.',
    );
    await addNote(
      app,
      'Harbour song, second verse',
      'The ropes remember every tide\nand gulls rehearse the same old line',
      songs.id,
    );
    await workspace.trash.add([scrap.id]);
    await workspace.lock.setPassword('harbour lights');
    await workspace.lock.lock([diary.id, letter.id]);
    await button(page, 'Letter, unsent, Locked').waitFor();
    await show('library');

    await card(page, 'Shot list').getByRole('button', { name: 'More' }).click();
    await show('library-menu');
    await page.getByRole('menuitem', { name: 'Rename' }).click();
    await page.getByRole('textbox', { name: 'Title' }).waitFor();
    await show('library-rename');
    await button(page, 'Cancel').click();
    await choose(page, 'Shot list', 'Select');
    await page.getByRole('checkbox', { name: 'Things to borrow' }).click();
    await show('library-selection');
    await button(page, 'Move').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Second album' }).waitFor();
    await show('library-move');

    await app.open('/');
    await card(page, 'Shot list').waitFor();
    await show('home');
    await button(page, 'Create').click();
    await button(page, 'New note').click({ trial: true });
    await show('home-create');
    await button(page, 'Close').click();
    await page.getByRole('searchbox').fill('harbour');
    await page.getByTestId('match').first().waitFor();
    await show('search');

    await app.open('/trash');
    await choose(page, 'Old set list', 'Restore');
    await page.getByText('Restored').waitFor();
    await workspace.trash.add([scrap.id, songs.id]);
    await card(page, 'Songs').waitFor();
    await show('trash');
  },
};
